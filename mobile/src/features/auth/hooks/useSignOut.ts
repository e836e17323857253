import { useStoreDispatch } from '../../../store/hooks';
import { signedOut } from '../../../store/sessionSlice';
import { useSignOutMutation } from '../services/accountEndpoints';

/** The returned function clears the local session even if the server cannot be reached. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useStoreDispatch();
  const [endServerSession] = useSignOutMutation();
  return async () => {
    await endServerSession();
    dispatch(signedOut('requested'));
  };
}
