import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { usePorts } from '../../shared/hooks';
import { FONT_FAMILIES, useAppearance, type AppAppearance } from '../../shared/theme';
import { createLinking } from './routeTable';

function createNavigationTheme({ palette, isDark }: AppAppearance): Theme {
  const { primary, page, card, text, line, danger } = palette;
  return {
    dark: isDark,
    colors: { primary, card, text, background: page, border: line, notification: danger },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

export function NavigationProvider({ children }: { children: ReactNode }): ReactElement {
  const { basePath } = usePorts();
  const appearance = useAppearance();
  const theme = useMemo(() => createNavigationTheme(appearance), [appearance]);
  const linking = useMemo(
    () => (basePath === null ? undefined : createLinking(basePath)),
    [basePath],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Tapak` : 'Tapak'),
      }}
    >
      {children}
    </NavigationContainer>
  );
}
