import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET, usePalette, type ForegroundColor } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'hero';
  color?: ForegroundColor;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'hero' ? 'onHero' : 'text',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const backgrounds = { plain: 'transparent', filled: palette.page, hero: palette.heroControl };
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, { backgroundColor: backgrounds[variant] }]}>
        <Icon name={icon} color={color} size={24} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 3, borderRadius: RADIUS.round },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  badge: { position: 'absolute', top: 0, right: 0 },
});
