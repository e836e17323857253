import type { PinProposalRequest } from '@tapak/core/api/onboarding';
import { findFixRefusal } from '@tapak/core/rules/pin-proposal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntegritySource } from '../../../ports';
import {
  Button,
  FailureNotice,
  Notice,
  ScreenFrame,
  postToast,
  Skeleton,
} from '../../../shared/components';
import { AccuracyCard } from '../../attendance/components/AccuracyCard';
import { LocationProblemView } from '../../attendance/components/LocationProblemView';
import { LocationRefusalNotice } from '../../attendance/components/LocationRefusalNotice';
import {
  useLocationReading,
  type LocationReading,
} from '../../attendance/hooks/useLocationReading';
import { useMockReport } from '../../attendance/hooks/useMockReport';
import { toLocationReport } from '../../attendance/services/locationReport';
import { useProposePinMutation } from '../services/onboardingEndpoints';
import { ProposedPinView } from './ProposedPinView';

interface PinCaptureProps {
  integrity: IntegritySource;
  allowedMockApps: readonly string[];
  onProposed(): void;
}

function toProposalRequest(reading: LocationReading): PinProposalRequest | null {
  if (reading.status !== 'located') return null;
  const { deviceId, rooted, emulator, signalUnreadable } = reading.signals;
  return {
    ...toLocationReport(reading.fix, reading.signals),
    deviceId,
    rooted,
    emulator,
    signalUnreadable,
  };
}

export function PinCapture({
  integrity,
  allowedMockApps,
  onProposed,
}: PinCaptureProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'attendance']);
  const { reading, restartReading } = useLocationReading(integrity);
  const [proposePin, submission] = useProposePinMutation();
  // A separate mutation, so that its refusal does not appear as `submission.error`.
  const [reportMockProposal] = useProposePinMutation();
  const request = toProposalRequest(reading);
  const refusal = request && findFixRefusal(request, allowedMockApps);
  useMockReport(refusal?.code === 'mock', () => {
    if (request) void reportMockProposal(request);
  });

  async function submitProposal(): Promise<void> {
    if (!request || (await proposePin(request)).error) return;
    postToast(t('propose.sent'));
    onProposed();
  }

  if (reading.status === 'blocked') {
    return (
      <ScreenFrame title={t('propose.title')}>
        <LocationProblemView problem={reading.problem} onRetry={restartReading} />
      </ScreenFrame>
    );
  }
  const footer = refusal ? (
    <Button
      variant="tonal"
      icon="crosshairs-gps"
      label={t('attendance:location.checkAgain')}
      onPress={restartReading}
    />
  ) : (
    <>
      <FailureNotice error={submission.error} />
      <Button
        icon="map-marker-check-outline"
        label={t('propose.submit')}
        disabled={!request}
        loading={submission.isLoading}
        onPress={submitProposal}
      />
    </>
  );
  return (
    <ScreenFrame title={t('propose.title')} footer={footer}>
      {request ? <ProposedPinView fix={request} /> : <Skeleton heights={[200]} />}
      {refusal && reading.status === 'located' ? (
        <LocationRefusalNotice refusal={refusal} signals={reading.signals} />
      ) : (
        <Notice icon="door" title={t('propose.readyTitle')} message={t('propose.readyMessage')} />
      )}
      <AccuracyCard accuracyM={request?.accuracyM ?? null} />
    </ScreenFrame>
  );
}
