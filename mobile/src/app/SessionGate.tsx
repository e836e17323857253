import { formatError } from '@tapak/core/errors/catalog';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useGetCurrentUserQuery } from '../features/auth/services/accountEndpoints';
import { FailureView, MessageView } from '../shared/components';
import { useLanguage, usePorts } from '../shared/hooks';
import { usePalette } from '../shared/theme';
import { useStoreSelector } from '../store/hooks';
import { selectSession } from '../store/sessionSlice';
import { LaunchFrame } from './LaunchFrame';
import { AppNavigation } from './navigation/AppNavigation';
import { NavigationProvider } from './navigation/NavigationProvider';
import { useAppFonts } from './useAppFonts';

/** Loads the stored token's user. Any failure except a 401 keeps the token and offers Retry. */
function VerifyingView(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { error, isFetching, refetch } = useGetCurrentUserQuery();
  return (
    <LaunchFrame>
      {error && !isFetching ? (
        <FailureView error={error} onRetry={refetch} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={palette.primary} />
      )}
    </LaunchFrame>
  );
}

function OutdatedView({ minVersion }: { minVersion: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <LaunchFrame>
      <MessageView
        icon="cellphone-arrow-down"
        title={t('updateApp')}
        message={formatError('app_outdated', { minVersion }, language)}
      />
    </LaunchFrame>
  );
}

export function SessionGate(): ReactElement | null {
  const ports = usePorts();
  const session = useStoreSelector(selectSession);
  const isReady = useAppFonts() && session.status !== 'restoring';
  // Keeps the user current.
  useGetCurrentUserQuery(undefined, { skip: !('token' in session) });

  useEffect(() => {
    if (isReady) ports.hideSplash();
  }, [isReady, ports]);

  if (!isReady) return null;
  if (session.status === 'verifying') return <VerifyingView />;
  if (session.status === 'outdated') return <OutdatedView minVersion={session.minVersion} />;
  return (
    <NavigationProvider>
      <AppNavigation />
    </NavigationProvider>
  );
}
