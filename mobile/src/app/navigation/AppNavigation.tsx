import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageSync } from '../../features/auth/components/LanguageSync';
import { NotificationWatcher } from '../../features/notifications/components/NotificationWatcher';
import { ReminderSync } from '../../features/reminders/components/ReminderSync';
import type { StackParams } from '../../shared/navigation/routeTypes';
import { useIsDesk } from '../../shared/theme';
import { useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { listRoutes } from './routeTable';
import { SideRail } from './SideRail';

const NativeStack = createNativeStackNavigator<StackParams>();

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
  const user = useStoreSelector(selectUser);
  return (
    <NativeStack.Navigator
      // An address that was opened while signed out opens after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => <StackLayout state={state}>{children}</StackLayout>}
    >
      {listRoutes(user).map(({ name, getComponent }) => (
        <NativeStack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
        />
      ))}
    </NativeStack.Navigator>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
