import type { IsoMonth } from '@tapak/core/time';

export type ReportParams = {
  Export: { regionId?: string; month?: IsoMonth } | undefined;
};
