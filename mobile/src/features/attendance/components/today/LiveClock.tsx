import { getLocalDate, TIME_ZONES, type Instant, type TimeZone } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FlexRow } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useIsCompact } from '../../../../shared/theme';

export function LiveClock({ now, timezone }: { now: Instant; timezone: TimeZone }): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const isCompact = useIsCompact();
  return (
    <View accessible>
      <FlexRow gap="sm" align="baseline">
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
      </FlexRow>
      <AppText variant="small" color="onHeroSecondary">
        {formatDate(getLocalDate(now, timezone), 'full')}
      </AppText>
    </View>
  );
}
