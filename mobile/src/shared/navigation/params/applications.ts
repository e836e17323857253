import type { ExcusePart } from '@tapak/core/rules/day';
import type { Tier } from '@tapak/core/rules/scope';
import type { IsoDate } from '@tapak/core/time';

export type ApplicationParams = {
  /** `date` is the initial start and end date; today without it. */
  LeaveForm: { date?: IsoDate } | undefined;
  CorrectionForm: { date: IsoDate; part?: ExcusePart };
  ApplicationDetail: { id: string };
  ActingApprovers: { villageId?: string } | undefined;
  ActingTermForm: { villageId: string; tier: Tier };
};
