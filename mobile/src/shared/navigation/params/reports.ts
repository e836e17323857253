import type { IsoMonth } from '@tapak/core/time';

export type ReportParams = {
  Export: { regionId?: string; month?: IsoMonth; kind?: 'recap' | 'register' } | undefined;
  RegionReports: { regionId: string; month?: IsoMonth };
  VillageReport: { villageId: string; month?: IsoMonth };
  /** Opened from the public verification page. */
  FinalReport: { id: string };
};
