import type { IsoDate, IsoMonth } from '@tapak/core/time';

export type ReviewParams = {
  RegionReview: { regionId: string; month?: IsoMonth };
  VillageSelfies: { villageId: string; date?: IsoDate };
  TapEvidence: { tapId: string };
  MockAttempts: { userId: string };
};
