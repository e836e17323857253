import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type ForegroundColor, type Tone } from '../theme';

export type IconName = MaterialDesignIconsIconName;

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the text or the label beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} />;
}

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: palette.tints[tone] }]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
