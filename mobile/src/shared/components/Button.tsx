import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  RADIUS,
  SPACE,
  TOUCH_TARGET,
  usePalette,
  type ForegroundColor,
  type Palette,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'text' | 'hero';

const FOREGROUNDS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  tonal: 'primary',
  danger: 'danger',
  text: 'primary',
  hero: 'onHero',
};

const SIZES = {
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md, textVariant: 'small' },
  regular: { minHeight: 52, paddingHorizontal: SPACE.lg, textVariant: 'body' },
  large: { minHeight: 62, paddingHorizontal: SPACE.lg, textVariant: 'heading' },
} as const;

function getBackground(variant: ButtonVariant, palette: Palette): string {
  const backgrounds = {
    primary: palette.primary,
    tonal: palette.tints.primary,
    danger: palette.tints.danger,
    text: 'transparent',
    hero: palette.heroControl,
  };
  return backgrounds[variant];
}

/** A labelled command, as notices and empty states take it. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  accessibilityLabel = label,
  loading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const color = FOREGROUNDS[variant];
  const { textVariant, ...sizeStyle } = SIZES[size];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      // A loading button stays enabled, because a disabled one would lose the focus.
      disabled={disabled}
      onPress={() => {
        if (!loading) onPress();
      }}
      style={[
        styles.button,
        sizeStyle,
        { backgroundColor: getBackground(variant, palette) },
        variant === 'hero' && styles.round,
        loading && styles.loading,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!loading && icon && <Icon name={icon} color={color} size={size === 'large' ? 26 : 20} />}
      <AppText
        variant={textVariant}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  round: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.lg },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
