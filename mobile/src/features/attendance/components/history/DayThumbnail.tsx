import type { DayRecord } from '@tapak/core/api/attendance';
import type { DailyStatus } from '@tapak/core/rules/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, PrivateImage, type IconName } from '../../../../shared/components';
import { DAY_STATUS_TONES, RADIUS, usePalette } from '../../../../shared/theme';

const STATUS_ICONS: Record<DailyStatus, IconName> = {
  present: 'check',
  late: 'clock-alert-outline',
  early: 'clock-alert-outline',
  late_early: 'clock-alert-outline',
  absent: 'close',
  leave: 'file-check-outline',
  holiday: 'calendar-star',
  off: 'calendar-blank-outline',
};

/** The day's in-selfie, or the icon of its status. */
export function DayThumbnail({ day: { inTap, status } }: { day: DayRecord }): ReactElement {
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

const styles = StyleSheet.create({
  thumbnail: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
