import type { CurrentUser } from '@tapak/core/api/auth';
import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch } from './createAppStore';
import { selectIsOnline } from './environmentSlice';
import type { StoreState } from './rootReducer';
import { selectUser } from './sessionSlice';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

export function useCurrentUser(): CurrentUser {
  const user = useStoreSelector(selectUser);
  if (!user) throw new Error('useCurrentUser requires a session with status "signed_in"');
  return user;
}

export function useIsOnline(): boolean {
  return useStoreSelector(selectIsOnline);
}
