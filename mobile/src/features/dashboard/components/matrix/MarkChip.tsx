import { EXCUSED_SUFFIX, type DayMark } from '@tapak/core/rules/day-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components';
import { RADIUS, usePalette, type Tone } from '../../../../shared/theme';

const MARK_TONES: Record<DayMark, Tone> = {
  H: 'success',
  TL: 'warning',
  PC: 'warning',
  'TL/PC': 'warning',
  TK: 'danger',
  I: 'primary',
  S: 'primary',
  DL: 'primary',
  L: 'neutral',
};

/** Fills its parent, which sets the size. */
export function MarkChip({
  mark,
  isExcused = false,
}: {
  mark: DayMark;
  isExcused?: boolean;
}): ReactElement {
  const palette = usePalette();
  const tone = MARK_TONES[mark];
  return (
    <View style={[styles.chip, { backgroundColor: palette.tints[tone] }]}>
      <AppText
        variant="caption"
        weight={mark === 'L' ? 'regular' : 'bold'}
        color={tone}
        align="center"
      >
        {mark.replace('/', '\n')}
      </AppText>
      {isExcused && (
        <AppText weight="bold" color={tone} style={styles.suffix}>
          {EXCUSED_SUFFIX}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suffix: { position: 'absolute', top: 0, right: 1 },
  chip: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
