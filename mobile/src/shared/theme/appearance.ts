import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { LIGHT_PALETTE, type Palette } from './palette';
import { DESK_MIN_WIDTH, REGULAR_MIN_WIDTH } from './tokens';

export interface AppAppearance {
  palette: Palette;
  isDark: boolean;
  /** The multiplier of the text size chosen in Profile. */
  textScale: number;
}

export const AppearanceContext = createContext<AppAppearance>({
  palette: LIGHT_PALETTE,
  isDark: false,
  textScale: 1,
});

export function useAppearance(): AppAppearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return useAppearance().palette;
}

/** The window's width divided by the text scale: larger text leaves room for less. */
export function useScaledWidth(): number {
  const { textScale } = useAppearance();
  const { width, fontScale } = useWindowDimensions();
  return width / (textScale * fontScale);
}

/** Whether the text is large for the window: a small phone, or a larger text size. */
export function useIsCompact(): boolean {
  return useScaledWidth() < REGULAR_MIN_WIDTH;
}

export function useIsDesk(): boolean {
  return useScaledWidth() >= DESK_MIN_WIDTH;
}
