import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: palette.tints[tone] }]}>
        {icon && <Icon name={icon} color={tone} size={15} />}
        <AppText variant="caption" weight="bold" color={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the pill as wide as its text inside a stretching parent.
  container: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
