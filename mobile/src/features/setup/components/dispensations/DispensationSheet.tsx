import type { Dispensation } from '@tapak/core/api/dispensations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmDialog, DetailRow, Sheet } from '../../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../../shared/hooks';
import { useChangeConfirmation } from '../../hooks/useChangeConfirmation';
import { useUpdateDispensationMutation } from '../../services/dispensationEndpoints';

interface DispensationSheetProps {
  dispensation: Dispensation;
  onClose(): void;
}

export function DispensationSheet({ dispensation, onClose }: DispensationSheetProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatDateRange, formatDateTime } = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const { showConfirmation, finalMonthsSheet } = useChangeConfirmation(onClose);
  const [updateDispensation] = useUpdateDispensationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, startDate, endDate, part, reason, createdAt, withdrawnAt } = dispensation;

  async function withdrawDispensation(): Promise<void> {
    showConfirmation(
      t('period.withdrawn'),
      await updateDispensation({ id, withdrawn: true }).unwrap(),
    );
  }

  if (finalMonthsSheet) return finalMonthsSheet;
  if (isConfirming) {
    return (
      <ConfirmDialog
        destructive
        title={t('dispensation.withdrawTitle')}
        message={t('dispensation.withdrawMessage')}
        confirmLabel={t('withdraw')}
        onConfirm={withdrawDispensation}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('dispensation.title')}
      onClose={onClose}
      footer={
        !withdrawnAt && (
          <Button variant="danger" label={t('withdraw')} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      <View>
        <DetailRow label={t('field.region')} value={formatSettingRegion(dispensation)} />
        <DetailRow label={t('field.dates')} value={formatDateRange(startDate, endDate)} />
        <DetailRow label={t('dispensation.part')} value={t(`common:excusePart.${part}`)} />
        <DetailRow label={t('dispensation.createdAt')} value={formatDateTime(createdAt)} />
        {withdrawnAt && (
          <DetailRow label={t('period.withdrawn')} value={formatDateTime(withdrawnAt)} />
        )}
        <DetailRow stacked label={t('dispensation.reason')} value={reason} />
      </View>
    </Sheet>
  );
}
