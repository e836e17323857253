import type { TodayCategory } from '@tapak/core/rules/today-counts';
import type { IsoMonth } from '@tapak/core/time';

export type DashboardParams = {
  RegionDashboard: { regionId: string; month?: IsoMonth };
  TodayNames: { regionId: string; category: TodayCategory };
  DayMatrix: { villageId: string; month?: IsoMonth };
};
