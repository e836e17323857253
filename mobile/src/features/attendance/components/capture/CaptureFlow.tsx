import { useNavigation } from '@react-navigation/native';
import type { Office, ScheduleOverview } from '@tapak/core/api/attendance';
import type { TapKind } from '@tapak/core/rules/tap';
import type { Instant } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraSource, IntegritySource, LocalFile } from '../../../../ports';
import { postToast } from '../../../../shared/components';
import {
  useFailureFormatter,
  useFormatters,
  usePorts,
  useServerMinute,
} from '../../../../shared/hooks';
import { useLocationReading } from '../../hooks/useLocationReading';
import { useMockReport } from '../../hooks/useMockReport';
import { isFinalRefusal, useTapSubmission, type TapOutcome } from '../../hooks/useTapSubmission';
import { predictLocationRefusal } from '../../services/locationReport';
import { useReportMockAttemptMutation } from '../../services/tapEndpoints';
import { LocationRefusalNotice } from '../LocationRefusalNotice';
import { ConfirmStep } from './ConfirmStep';
import { LocationStep } from './LocationStep';
import { SelfieStep } from './SelfieStep';

type CaptureStep =
  | { name: 'location' }
  | { name: 'selfie' }
  | { name: 'confirm'; selfie: LocalFile; takenAt: Instant };

interface CaptureFlowProps {
  kind: TapKind;
  overview: ScheduleOverview;
  office: Office;
  integrity: IntegritySource;
  camera: CameraSource;
}

/** The three steps of a tap. The position is watched through all of them. */
export function CaptureFlow({
  kind,
  overview,
  office,
  integrity,
  camera,
}: CaptureFlowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatZonedTime } = useFormatters();
  const formatFailure = useFailureFormatter();
  const ports = usePorts();
  const now = useServerMinute();
  const navigation = useNavigation();
  const [step, setStep] = useState<CaptureStep>({ name: 'location' });
  const locationReader = useLocationReading(integrity);
  const sendTap = useTapSubmission(kind, locationReader);

  const { reading, restartReading } = locationReader;
  const refusal = reading.status === 'located' ? predictLocationRefusal(reading, overview) : null;
  const [reportMockAttempt] = useReportMockAttemptMutation();

  useMockReport(refusal?.code === 'mock', () => {
    if (reading.status !== 'located') return;
    const { fix, signals } = reading;
    void reportMockAttempt({ kind, fix, signals, deviceTime: ports.getDeviceTime() });
  });

  async function submitTap(selfie: LocalFile): Promise<TapOutcome> {
    const outcome = await sendTap(selfie);
    ports.playHaptic(outcome.status === 'recorded' ? 'success' : 'error');
    // The user may have left the screen while the tap was being sent.
    const isOnScreen = navigation.isFocused();
    if (outcome.status === 'recorded') {
      const { serverTime, timezone } = outcome.tap;
      postToast(t(`capture.recorded.${kind}`, { time: formatZonedTime(serverTime, timezone) }));
      if (isOnScreen) navigation.goBack();
    } else if (isFinalRefusal(outcome.failure)) {
      postToast(formatFailure(outcome.failure), { tone: 'warning' });
      if (isOnScreen) navigation.goBack();
    } else if (!isOnScreen) {
      postToast(t('failure.unconfirmed.title'), { tone: 'danger' });
    }
    return outcome;
  }

  const openCamera = (): void => setStep({ name: 'selfie' });
  if (step.name === 'location' || reading.status !== 'located') {
    return (
      <LocationStep
        kind={kind}
        office={office}
        reading={reading}
        refusal={refusal}
        onRetry={restartReading}
        onContinue={openCamera}
      />
    );
  }
  if (step.name === 'selfie') {
    return (
      <SelfieStep
        kind={kind}
        camera={camera}
        onCapture={(selfie) => setStep({ name: 'confirm', selfie, takenAt: now })}
      />
    );
  }
  return (
    <ConfirmStep
      kind={kind}
      day={overview.today}
      selfie={step.selfie}
      selfieTakenAt={step.takenAt}
      refusalNotice={
        refusal && <LocationRefusalNotice refusal={refusal} signals={reading.signals} />
      }
      onRetake={openCamera}
      onSubmit={() => submitTap(step.selfie)}
    />
  );
}
