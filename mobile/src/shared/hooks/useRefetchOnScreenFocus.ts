import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { STALE_AFTER_SECONDS } from '../../store/rootApi';

export interface RefetchableQuery {
  fulfilledTimeStamp?: number;
  isUninitialized?: boolean;
  refetch(): unknown;
}

/** Tabs and covered screens stay mounted, so RTK Query's refetch on mount misses their return. */
export function useRefetchOnScreenFocus(query: RefetchableQuery): void {
  const { fulfilledTimeStamp = 0, isUninitialized, refetch } = query;
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        const isStale = Date.now() - fulfilledTimeStamp > STALE_AFTER_SECONDS * 1000;
        if (isStale && !isUninitialized) refetch();
      }),
    [navigation, fulfilledTimeStamp, isUninitialized, refetch],
  );
}
