import { computeDistanceM, type Coordinates, type Geofence } from '@tapak/core/rules/geofence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, GeofenceView, Notice } from '../../../../shared/components';
import { useFormatters, usePorts } from '../../../../shared/hooks';

interface PinPreviewProps {
  geofence: Geofence;
  savedPin: Coordinates | null;
  onMovePin(pin: Coordinates): void;
}

export function PinPreview({ geofence, savedPin, onMovePin }: PinPreviewProps): ReactElement {
  const { t } = useTranslation('setup');
  const { formatDistance } = useFormatters();
  const { OfficeMap } = usePorts();
  const movedM = savedPin ? computeDistanceM(savedPin, geofence) : 0;
  return (
    <>
      <GeofenceView office={geofence} onMovePin={onMovePin} />
      {OfficeMap && (
        <AppText variant="small" color="secondary">
          {t('office.dragHint')}
        </AppText>
      )}
      {movedM >= 1 && (
        <Notice tone="warning" message={t('office.moved', { distance: formatDistance(movedM) })} />
      )}
    </>
  );
}
