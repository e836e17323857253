import type { IsoDate } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, DateTimeField, postToast } from '../../../shared/components';
import { useOfficeToday } from '../../../shared/hooks';
import { useApprovePinsMutation, useRejectPinsMutation } from '../services/onboardingEndpoints';

interface PinDecisionDialogProps {
  proposalIds: string[];
  onClose(): void;
}

export function ApprovePinsDialog({ proposalIds, onClose }: PinDecisionDialogProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const today = useOfficeToday();
  const [approvePins] = useApprovePinsMutation();
  const [startsOn, setStartsOn] = useState<IsoDate | null>(null);
  const count = proposalIds.length;
  return (
    <ConfirmDialog
      title={t('pins.approveTitle', { count })}
      message={t('pins.approveMessage')}
      confirmLabel={t('pins.approve')}
      onClose={onClose}
      onConfirm={async () => {
        await approvePins({ proposalIds, startsOn }).unwrap();
        postToast(t('pins.approved', { count }));
      }}
    >
      <DateTimeField
        optional
        mode="date"
        label={t('start.date')}
        hint={t('pins.startHint')}
        minDate={today}
        value={startsOn}
        onChange={setStartsOn}
        onClear={() => setStartsOn(null)}
      />
    </ConfirmDialog>
  );
}

export function RejectPinsDialog({ proposalIds, onClose }: PinDecisionDialogProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const [rejectPins] = useRejectPinsMutation();
  const count = proposalIds.length;
  return (
    <ConfirmDialog
      destructive
      title={t('pins.rejectTitle', { count })}
      confirmLabel={t('pins.reject')}
      comment={{ label: t('pins.reason'), required: true }}
      onClose={onClose}
      onConfirm={async (comment) => {
        await rejectPins({ proposalIds, comment }).unwrap();
        postToast(t('pins.rejected', { count }));
      }}
    />
  );
}
