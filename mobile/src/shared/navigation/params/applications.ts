import type { ExcusePart } from '@tapak/core/rules/day';
import type { IsoDate } from '@tapak/core/time';

export type ApplicationParams = {
  LeaveForm: undefined;
  CorrectionForm: { date: IsoDate; part?: ExcusePart };
  ApplicationDetail: { id: string };
  ActingApprovers: { villageId?: string } | undefined;
};
