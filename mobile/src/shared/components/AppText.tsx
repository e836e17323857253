import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  useAppearance,
  type FontWeight,
  type ForegroundColor,
  type TextVariant,
} from '../theme';

/** The limit on the system's font scale multiplied by the app's own text size. */
export const MAX_TEXT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, textScale } = useAppearance();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      {...textProps}
      style={[
        {
          color: palette[color],
          fontFamily: FONT_FAMILIES[weight],
          fontSize: fontSize * textScale,
          lineHeight: lineHeight * textScale,
          textAlign: align,
        },
        style,
      ]}
    />
  );
}
