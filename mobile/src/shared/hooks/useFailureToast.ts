import { postToast } from '../toast/postToast';
import { useFailureFormatter } from './useFailureFormatter';

/** Returns a rejection handler for a request that has no form to show its failure in. */
export function useFailureToast(): (error: unknown) => void {
  const formatFailure = useFailureFormatter();
  return (error) => postToast(formatFailure(error), { tone: 'danger' });
}
