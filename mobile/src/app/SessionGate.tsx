import { hasRole, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useGetScheduleOverviewQuery } from '../features/attendance/services/attendanceEndpoints';
import { useGetCurrentUserQuery } from '../features/auth/services/accountEndpoints';
import { FailureView, MessageView } from '../shared/components';
import { useLanguage, usePorts } from '../shared/hooks';
import { usePalette } from '../shared/theme';
import { useStoreSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferencesSlice';
import { selectSession } from '../store/sessionSlice';
import { LaunchFrame } from './LaunchFrame';
import { AppNavigation } from './navigation/AppNavigation';
import { useAppFonts } from './useAppFonts';
import { formatError } from '@tapak/core/errors/catalog';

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

/** Keeps the user current. At launch it also requests Home's data, in the same round trip. */
function useSessionQueries(): void {
  const session = useStoreSelector(selectSession);
  const { lastRole } = useStoreSelector(selectPreferences);
  const expectsHome =
    lastRole !== null && hasRole({ role: lastRole, actingTiers: [] }, VILLAGE_ROLES);
  useGetCurrentUserQuery(undefined, { skip: !('token' in session) });
  useGetScheduleOverviewQuery(undefined, { skip: session.status !== 'verifying' || !expectsHome });
}

export function SessionGate(): ReactElement | null {
  const ports = usePorts();
  const session = useStoreSelector(selectSession);
  const isReady = useAppFonts() && session.status !== 'restoring';
  useSessionQueries();

  useEffect(() => {
    if (isReady) ports.hideSplash();
  }, [isReady, ports]);

  if (!isReady) return null;
  if (session.status === 'verifying') return <VerifyingView />;
  if (session.status === 'outdated') return <OutdatedView minVersion={session.minVersion} />;
  return <AppNavigation />;
}
