import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../theme';

interface ProgressMeterProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressMeter({
  fraction,
  label,
  tone = 'primary',
}: ProgressMeterProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
