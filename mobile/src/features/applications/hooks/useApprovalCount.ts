/** The count on the Approvals tab. Called only for users who have that tab. */
export function useApprovalCount(): number {
  return 0;
}
