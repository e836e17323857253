import { useEffect, useEffectEvent, useState } from 'react';
import { usePorts } from '../../../shared/hooks';
import { useCurrentUser, useIsOnline } from '../../../store/hooks';
import { useUpdateAccountMutation } from '../../auth/services/accountEndpoints';

/**
 * Registers with the gateway, stores its token and calls `onMessage` for each of its messages.
 * Returns false where there is no gateway, or its registration is pending, refused or has failed.
 */
export function usePushGateway(onMessage: () => void): boolean {
  const { pushGateway, reportError } = usePorts();
  const storedToken = useCurrentUser().pushToken;
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();
  const [pushToken, setPushToken] = useState<string | null>(null);

  useEffect(() => {
    pushGateway?.register().then(setPushToken, (cause: unknown) => {
      reportError(new Error('PushGateway.register rejected', { cause }));
    });
  }, [pushGateway, reportError]);

  // Not triggered by `storedToken`: two devices of one user would keep overwriting each other's.
  const storeToken = useEffectEvent((token: string) => {
    if (token !== storedToken) void updateAccount({ pushToken: token });
  });
  useEffect(() => {
    if (pushToken && isOnline) storeToken(pushToken);
  }, [pushToken, isOnline]);

  const handleMessage = useEffectEvent(onMessage);
  useEffect(() => {
    if (pushToken) return pushGateway?.onNotification(() => handleMessage());
  }, [pushGateway, pushToken]);

  return pushToken !== null;
}
