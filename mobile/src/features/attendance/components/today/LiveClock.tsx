import { getLocalDate, TIME_ZONES, type Instant, type TimeZone } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Row } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';

export function LiveClock({ now, timezone }: { now: Instant; timezone: TimeZone }): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  return (
    <View accessible>
      <Row gap="sm" align="baseline">
        <AppText variant="clock" color="onHero" maxFontSizeMultiplier={1.2}>
          {formatTime(now, timezone)}
        </AppText>
        <AppText weight="bold" color="onHero">
          {TIME_ZONES[timezone].abbreviation}
        </AppText>
      </Row>
      <AppText variant="small" color="onHeroSecondary">
        {formatDate(getLocalDate(now, timezone), 'full')}
      </AppText>
    </View>
  );
}
