import type { DayRecord } from '@tapak/core/api/attendance';
import type { Tap } from '@tapak/core/api/taps';
import type { DayStatus } from '@tapak/core/rules/day';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  ListCard,
  PrivateImage,
  type IconName,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { DAY_STATUS_TONES, RADIUS, SPACE, usePalette } from '../../../../shared/theme';
import { DayStatusPill } from '../DayStatusPill';

const STATUS_ICONS: Record<DayStatus, IconName> = {
  present: 'check',
  late: 'clock-alert-outline',
  early: 'clock-alert-outline',
  late_early: 'clock-alert-outline',
  absent: 'close',
  leave: 'file-check-outline',
  holiday: 'calendar-star',
  off: 'calendar-blank-outline',
};

function DayThumbnail({ day: { inTap, status } }: { day: DayRecord }): ReactElement {
  const palette = usePalette();
  if (inTap)
    return <PrivateImage thumbnail mediaKey={inTap.selfieKey} label="" style={styles.thumbnail} />;
  const tone = status ? DAY_STATUS_TONES[status] : 'neutral';
  return (
    <View style={[styles.thumbnail, { backgroundColor: palette.tints[tone] }]}>
      <Icon name={status ? STATUS_ICONS[status] : 'clock-outline'} color={tone} />
    </View>
  );
}

export function DayCard({ day, onPress }: { day: DayRecord; onPress?(): void }): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const formatTap = (tap: Tap | null): string =>
    tap ? formatTime(tap.serverTime, tap.timezone) : '…';
  const subtitle = day.inTap
    ? `${formatTap(day.inTap)} – ${formatTap(day.outTap)}`
    : (day.holidayName ?? (day.leaveType && t(`common:leaveType.${day.leaveType}`)));
  const deviations = [
    day.lateMin > 0 && t('deviation.in', { duration: formatDuration(day.lateMin) }),
    day.missingOut
      ? t('missingOut')
      : day.earlyMin > 0 && t('deviation.out', { duration: formatDuration(day.earlyMin) }),
  ].filter(Boolean);
  return (
    <ListCard
      leading={<DayThumbnail day={day} />}
      title={formatDate(day.date, 'weekdayAndDate')}
      subtitle={subtitle}
      trailing={<DayStatusPill status={day.status} />}
      onPress={onPress}
      style={styles.card}
    >
      {deviations.length > 0 && (
        <AppText variant="caption" weight="semibold" color="warning">
          {deviations.join('\n')}
        </AppText>
      )}
      {(day.inTap?.disallowed || day.outTap?.disallowed) && (
        <AppText variant="caption" weight="semibold" color="danger">
          {t('disallowed')}
        </AppText>
      )}
      {day.excused && (
        <AppText variant="caption" weight="semibold" color="primary">{`* ${t('excused')}`}</AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md },
  thumbnail: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
