import type { IsoDate } from '@tapak/core/time';

export type ReviewParams = {
  VillageSelfies: { villageId: string; date?: IsoDate };
};
