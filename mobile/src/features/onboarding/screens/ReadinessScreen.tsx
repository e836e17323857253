import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView, Panel, QueryView, ScreenFrame } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ReadinessChecklist } from '../components/ReadinessChecklist';
import { useGetReadinessQuery } from '../services/onboardingEndpoints';

export function ReadinessScreen({ navigation }: ScreenProps<'Readiness'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const query = useGetReadinessQuery();
  const firstStep = (
    <Panel>
      <MessageView
        icon="map-outline"
        title={t('readiness.emptyTitle')}
        message={t('readiness.emptyMessage')}
        action={{
          label: t('action.importRegions'),
          icon: 'tray-arrow-up',
          onPress: () => navigation.navigate('Import', { kind: 'regions' }),
        }}
      />
    </Panel>
  );
  return (
    <ScreenFrame title={t('readiness.title')} width="wide" onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[120, 320, 190]}>
        {(readiness) =>
          readiness.villageCount === 0 ? firstStep : <ReadinessChecklist readiness={readiness} />
        }
      </QueryView>
    </ScreenFrame>
  );
}
