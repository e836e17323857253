import type { TextSize } from '../../store/preferencesSlice';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { pill: 8, field: 12, card: 16, sheet: 24, round: 999 } as const;
export const TOUCH_TARGET = 48;

/** The window width, at normal text size, from which four Indonesian tile labels fit in a row. */
export const REGULAR_MIN_WIDTH = 355;
/** From this window width, at normal text size, tabs become a side rail and lists become tables. */
export const DESK_MIN_WIDTH = 900;
export const CONTENT_MAX_WIDTHS = { narrow: 680, wide: 1160 } as const;

export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  clock: { fontSize: 46, lineHeight: 54, weight: 'bold' },
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES: Record<TextSize, number> = { normal: 1, large: 1.15, largest: 1.3 };
