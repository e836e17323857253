import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { AppearanceContext, DARK_PALETTE, LIGHT_PALETTE, TEXT_SCALES } from '../shared/theme';
import { useStoreSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferencesSlice';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { colorMode, textSize } = useStoreSelector(selectPreferences);
  const systemScheme = useColorScheme();
  const isDark = (colorMode === 'system' ? systemScheme : colorMode) === 'dark';
  const appearance = useMemo(
    () => ({
      isDark,
      palette: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      textScale: TEXT_SCALES[textSize],
    }),
    [isDark, textSize],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
