import type { Office } from '@tapak/core/api/attendance';
import { computeDistanceM, type LocationRefusal } from '@tapak/core/rules/geofence';
import type { TapKind } from '@tapak/core/rules/tap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, GeofenceView, MessageView, Notice, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useIsOnline } from '../../../../store/hooks';
import type { LocationReading } from '../../hooks/useLocationReading';
import { AccuracyCard } from '../AccuracyCard';
import { LocationProblemView } from '../LocationProblemView';
import { getRefusalTone, LocationRefusalNotice } from '../LocationRefusalNotice';
import { CaptureFrame } from './CaptureFrame';

interface LocationStepProps {
  kind: TapKind;
  office: Office;
  reading: LocationReading;
  refusal: LocationRefusal | null;
  onRetry(): void;
  onContinue(): void;
}

function LocationStatusNotice({ office, reading, refusal }: LocationStepProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDistance } = useFormatters();
  if (reading.status !== 'located') {
    return (
      <Notice
        icon="crosshairs-gps"
        title={t('location.locating')}
        message={t('location.locatingHint')}
      />
    );
  }
  if (refusal) return <LocationRefusalNotice refusal={refusal} signals={reading.signals} />;
  const distance = formatDistance(computeDistanceM(reading.fix, office));
  return (
    <Notice
      tone="success"
      icon="map-marker-check-outline"
      title={t('location.inside')}
      message={t('distanceFromOffice', { distance })}
    />
  );
}

export function LocationStep(props: LocationStepProps): ReactElement {
  const { kind, office, reading, refusal, onRetry, onContinue } = props;
  const { t } = useTranslation('attendance');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <CaptureFrame kind={kind}>
        <Panel>
          <MessageView
            icon="wifi-off"
            tone="danger"
            title={t('failure.offline.title')}
            message={t('capture.offlineHint')}
          />
        </Panel>
      </CaptureFrame>
    );
  }
  if (reading.status === 'blocked') {
    return (
      <CaptureFrame kind={kind} step="location">
        <LocationProblemView problem={reading.problem} onRetry={onRetry} />
      </CaptureFrame>
    );
  }

  const fix = reading.status === 'located' ? reading.fix : null;
  // A weak fix improves by itself, and a restart would only discard that progress.
  const footer =
    refusal && refusal.code !== 'weak_gps' ? (
      <Button
        key="retry"
        variant="tonal"
        icon="crosshairs-gps"
        label={t('location.checkAgain')}
        onPress={onRetry}
      />
    ) : (
      <Button
        icon="camera-outline"
        label={t('capture.continue')}
        disabled={!fix || refusal !== null}
        onPress={onContinue}
      />
    );
  return (
    <CaptureFrame kind={kind} step="location" footer={footer}>
      <GeofenceView
        office={office}
        position={fix}
        positionTone={refusal ? getRefusalTone(refusal) : 'success'}
        style={styles.map}
      />
      <LocationStatusNotice {...props} />
      <AccuracyCard accuracyM={fix?.accuracyM ?? null} />
    </CaptureFrame>
  );
}

// The low minimum keeps the verdict visible on a small phone.
const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 170 } });
