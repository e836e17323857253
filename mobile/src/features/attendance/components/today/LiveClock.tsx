import { getLocalDate, TIME_ZONES, type Instant, type TimeZone } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Row } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useIsCompact } from '../../../../shared/theme';

export function LiveClock({ now, timezone }: { now: Instant; timezone: TimeZone }): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const isCompact = useIsCompact();
  return (
    <View accessible>
      <Row gap="sm" align="baseline">
        <AppText
          variant={isCompact ? 'display' : 'clock'}
          color="onHero"
          maxFontSizeMultiplier={1.2}
        >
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
