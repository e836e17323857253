import { useListApprovalQueueInfiniteQuery } from '../services/applicationEndpoints';

/** The count on the Approvals tab. Called only for users who have that tab. */
export function useApprovalCount(): number {
  return useListApprovalQueueInfiniteQuery().data?.pages[0]?.totalCount ?? 0;
}
