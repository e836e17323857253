import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageSync } from '../../features/auth/components/LanguageSync';
import { NotificationWatcher } from '../../features/notifications/components/NotificationWatcher';
import { ReminderSync } from '../../features/reminders/components/ReminderSync';
import { usePorts } from '../../shared/hooks';
import type { StackParams } from '../../shared/navigation/routeTypes';
import { FONT_FAMILIES, useAppearance, useIsDesk, type AppAppearance } from '../../shared/theme';
import { useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { createLinking, listRoutes } from './routeTable';
import { SideRail } from './SideRail';

const NativeStack = createNativeStackNavigator<StackParams>();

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

interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** Holds what stays mounted across a signed-in user's screens. */
function StackLayout({ state, children }: StackLayoutProps): ReactElement {
  const isDesk = useIsDesk();
  const tabsRoute = state.routes.find((route) => route.name === 'Tabs');
  return (
    <View style={styles.layout}>
      {tabsRoute && (
        <>
          {isDesk && <SideRail selectedTab={getFocusedRouteNameFromRoute(tabsRoute)} />}
          <LanguageSync />
          <NotificationWatcher />
          <ReminderSync />
        </>
      )}
      <View role="main" style={styles.screens}>
        {children}
      </View>
    </View>
  );
}

export function AppNavigation(): ReactElement {
  const { basePath } = usePorts();
  const appearance = useAppearance();
  const user = useStoreSelector(selectUser);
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
      <NativeStack.Navigator
        // An address that was opened while signed out opens after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <StackLayout state={state}>{children}</StackLayout>}
      >
        {listRoutes(user).map(({ name, component }) => (
          <NativeStack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
