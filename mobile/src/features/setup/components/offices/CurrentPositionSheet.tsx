import { formatError } from '@tapak/core/errors/catalog';
import { findAccuracyRefusal, type Coordinates } from '@tapak/core/rules/geofence';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFix } from '../../../../ports';
import { AppText, Button, Notice, Sheet } from '../../../../shared/components';
import { useLanguage, usePermission, usePorts } from '../../../../shared/hooks';
import { AccuracyCard } from '../../../attendance/components/AccuracyCard';
import { LocationProblemView } from '../../../attendance/components/LocationProblemView';

interface CurrentPositionSheetProps {
  onConfirm(position: Coordinates): void;
  onClose(): void;
}

/** Watches the position while mounted. A fix too weak for a tap is too weak for the pin. */
export function CurrentPositionSheet({
  onConfirm,
  onClose,
}: CurrentPositionSheetProps): ReactElement {
  const { t } = useTranslation('setup');
  const language = useLanguage();
  const { location } = usePorts();
  const { access, requestAccess } = usePermission(location);
  const [fix, setFix] = useState<LocationFix | 'unavailable' | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (access !== 'granted') return undefined;
    return location.watchPosition(setFix, () => setFix('unavailable'));
  }, [access, attemptCount, location]);

  function retryLocating(): void {
    setFix(null);
    setAttemptCount(attemptCount + 1);
    requestAccess();
  }

  const isRefused = access !== null && access !== 'granted';
  if (isRefused || fix === 'unavailable') {
    return (
      <Sheet title={t('office.useMyPosition')} onClose={onClose}>
        <LocationProblemView problem={isRefused ? access : 'unavailable'} onRetry={retryLocating} />
      </Sheet>
    );
  }

  const isWeak = fix !== null && findAccuracyRefusal(fix.accuracyM) !== null;
  return (
    <Sheet
      title={t('office.useMyPosition')}
      onClose={onClose}
      footer={
        <Button
          label={t('office.placePinHere')}
          disabled={!fix || isWeak || fix.mocked}
          onPress={() => fix && onConfirm(fix)}
        />
      }
    >
      <AppText color="secondary">{t('office.positionHint')}</AppText>
      <AccuracyCard accuracyM={fix?.accuracyM ?? null} />
      {isWeak && <Notice tone="warning" message={t('office.weakPosition')} />}
      {fix?.mocked && <Notice tone="danger" message={formatError('mock', {}, language)} />}
    </Sheet>
  );
}
