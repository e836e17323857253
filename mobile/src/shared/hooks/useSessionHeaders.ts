import { useMemo } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { createSessionHeaders } from '../../store/httpClient';
import { selectToken } from '../../store/sessionSlice';
import { usePorts } from './usePorts';

/** For requests that bypass axios: images and native downloads. */
export function useSessionHeaders(): Record<string, string> {
  const { appVersion } = usePorts();
  const token = useStoreSelector(selectToken);
  return useMemo(() => createSessionHeaders(token, appVersion), [token, appVersion]);
}
