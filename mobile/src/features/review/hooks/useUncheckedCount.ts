import { countUnchecked } from '@tapak/core/rules/review';
import type { IsoMonth } from '@tapak/core/time';
import { useRefetchOnScreenFocus } from '../../../shared/hooks';
import { useGetReviewSummaryQuery } from '../services/reviewEndpoints';

/** The month's unchecked flagged taps and mock attempts; 0 until the count has loaded. */
export function useUncheckedCount(regionId: string, month: IsoMonth): number {
  const query = useGetReviewSummaryQuery({ regionId, month });
  useRefetchOnScreenFocus(query);
  return query.currentData ? countUnchecked(query.currentData) : 0;
}
