import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView, QueryFallback, ScreenFrame } from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useScheduleOverview } from '../../attendance/hooks/useScheduleOverview';
import { PinCapture } from '../components/PinCapture';

export function ProposePinScreen({ navigation }: ScreenProps<'ProposePin'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { integrity } = usePorts();
  const query = useScheduleOverview();
  if (integrity && query.currentData) {
    return (
      <PinCapture
        integrity={integrity}
        allowedMockApps={query.currentData.allowedMockApps}
        onProposed={navigation.goBack}
      />
    );
  }
  return (
    <ScreenFrame title={t('propose.title')}>
      {integrity ? (
        <QueryFallback query={query} />
      ) : (
        <MessageView
          icon="cellphone-marker"
          title={t('propose.phoneOnlyTitle')}
          message={t('propose.phoneOnlyMessage')}
        />
      )}
    </ScreenFrame>
  );
}
