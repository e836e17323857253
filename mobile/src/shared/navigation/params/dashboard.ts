import type { IsoMonth } from '@tapak/core/time';

export type DashboardParams = {
  RegionDashboard: { regionId: string; month?: IsoMonth };
};
