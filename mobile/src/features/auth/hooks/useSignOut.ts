import { useStoreDispatch } from '../../../store/hooks';
import { signedOut } from '../../../store/sessionSlice';

/** The returned function signs out at once. The store ends the server session when it can. */
export function useSignOut(): () => void {
  const dispatch = useStoreDispatch();
  return () => void dispatch(signedOut('requested'));
}
