import type { DayRecord } from '@tapak/core/api/attendance';
import type { TapKind } from '@tapak/core/rules/tap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, IconBadge, Remark, type IconName } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useIsCompact, type Tone } from '../../../../shared/theme';

const TAP_BADGES: Record<TapKind, { icon: IconName; tone: Tone }> = {
  in: { icon: 'login', tone: 'success' },
  out: { icon: 'logout', tone: 'warning' },
};

function TapTime({ kind, day }: { kind: TapKind; day: DayRecord }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatClockTime, formatDuration, formatTime } = useFormatters();
  const isCompact = useIsCompact();
  const tap = day[`${kind}Tap`];
  const deviationMin = kind === 'in' ? day.lateMin : day.earlyMin;
  return (
    <FlexRow accessible gap="sm" align="flex-start">
      {!isCompact && <IconBadge {...TAP_BADGES[kind]} />}
      <View style={styles.text}>
        <AppText variant="caption" color="secondary">
          {t(`today.tapTime.${kind}`)}
        </AppText>
        <AppText variant="heading" color={tap ? 'text' : 'secondary'}>
          {tap ? formatTime(tap.serverTime, tap.timezone) : formatClockTime('--:--')}
        </AppText>
        {deviationMin > 0 && (
          <Remark text={t(`deviation.${kind}`, { duration: formatDuration(deviationMin) })} />
        )}
        {tap?.disallowed && <Remark tone="danger" text={t('disallowed')} />}
      </View>
    </FlexRow>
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
