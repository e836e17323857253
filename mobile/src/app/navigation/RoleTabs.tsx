import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '../../shared/navigation/routeTypes';
import { useIsDesk } from '../../shared/theme';
import { useCurrentUser } from '../../store/hooks';
import { BottomBar } from './BottomBar';
import { filterByRole, TAB_DEFINITIONS } from './tabs';

const BottomTab = createBottomTabNavigator<TabParams>();

export function RoleTabs(): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const tabs = filterByRole(TAB_DEFINITIONS, useCurrentUser());
  return (
    <BottomTab.Navigator
      // On a desk, Back is the browser's and retraces every tab that was opened.
      backBehavior={isDesk ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(barProps) => !isDesk && <BottomBar {...barProps} tabs={tabs} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <BottomTab.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={{ title: t(`tabs.${name}`) }}
        />
      ))}
    </BottomTab.Navigator>
  );
}
