import type { DayRecord } from '@tapak/core/api/attendance';
import type { TapKind } from '@tapak/core/rules/tap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexColumn, FlexRow, IconBadge } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useIsCompact } from '../../../../shared/theme';
import { TAP_BADGES } from '../tapBadges';

function TapTime({ kind, day }: { kind: TapKind; day: DayRecord }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatClockTime, formatDuration, formatTime } = useFormatters();
  const isCompact = useIsCompact();
  const tap = day[`${kind}Tap`];
  const deviationMin = kind === 'in' ? day.lateMin : day.earlyMin;
  return (
    <FlexColumn accessible gap="xs">
      <FlexRow gap="sm">
        {!isCompact && <IconBadge {...TAP_BADGES[kind]} />}
        <View style={styles.text}>
          <AppText variant="caption" color="secondary">
            {t(`today.tapTime.${kind}`)}
          </AppText>
          <AppText variant="heading" color={tap ? 'text' : 'secondary'}>
            {tap ? formatTime(tap.serverTime, tap.timezone) : formatClockTime('--:--')}
          </AppText>
        </View>
      </FlexRow>
      {deviationMin > 0 && (
        <AppText variant="caption" weight="semibold" color="warning">
          {t(`deviation.${kind}`, { duration: formatDuration(deviationMin) })}
        </AppText>
      )}
      {tap?.disallowed && (
        <AppText variant="caption" weight="semibold" color="danger">
          {t('disallowed')}
        </AppText>
      )}
    </FlexColumn>
  );
}

export function TapTimes({ day }: { day: DayRecord }): ReactElement {
  return (
    <FlexRow equal gap="sm" align="flex-start">
      <TapTime kind="in" day={day} />
      <TapTime kind="out" day={day} />
    </FlexRow>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
