import type { ReactElement } from 'react';
import type { ScreenProps, TabScreenProps } from '../../../shared/navigation/routeTypes';
import { DashboardFrame } from '../components/DashboardFrame';

export function DashboardScreen({ route, navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  return (
    <DashboardFrame
      monthParam={route.params?.month}
      onChangeMonth={(month) => navigation.setParams({ month })}
    />
  );
}

export function RegionDashboardScreen({
  route,
  navigation,
}: ScreenProps<'RegionDashboard'>): ReactElement {
  return (
    <DashboardFrame
      regionId={route.params.regionId}
      monthParam={route.params.month}
      onChangeMonth={(month) => navigation.setParams({ month })}
    />
  );
}
