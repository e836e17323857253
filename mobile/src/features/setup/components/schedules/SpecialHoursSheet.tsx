import type { SpecialHours } from '@tapak/core/api/schedules';
import { getDefaultEffectiveDate } from '@tapak/core/rules/effective-dates';
import { getEarlierDate, getLaterDate } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  DateTimeField,
  DetailRow,
  Notice,
  Sheet,
  postToast,
} from '../../../../shared/components';
import { useFormatters, useRegionLabels, useOfficeToday } from '../../../../shared/hooks';
import { formatWeeklyHours } from '../../services/formatHours';
import { getAppliedRange } from '../../services/getAppliedRange';
import { useWithdrawSpecialHoursMutation } from '../../services/specialHoursEndpoints';

interface SpecialHoursSheetProps {
  hours: SpecialHours;
  onClose(): void;
}

export function SpecialHoursSheet({ hours, onClose }: SpecialHoursSheetProps): ReactElement {
  const { t } = useTranslation('setup');
  const formatters = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const today = useOfficeToday();
  const [withdrawSpecialHours] = useWithdrawSpecialHoursMutation();
  const appliedRange = getAppliedRange(hours);
  const lastDate = (appliedRange ?? hours).endDate;
  const defaultDate = getLaterDate(hours.startDate, getDefaultEffectiveDate('change', today));
  const [effectiveFrom, setEffectiveFrom] = useState(getEarlierDate(defaultDate, lastDate));
  const [isConfirming, setIsConfirming] = useState(false);
  const canWithdraw = appliedRange !== null && lastDate >= today;

  async function withdrawHours(): Promise<void> {
    await withdrawSpecialHours({ id: hours.id, withdrawn: true, effectiveFrom }).unwrap();
    postToast(t('period.withdrawn'));
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        destructive
        title={t('specialHours.withdrawTitle')}
        message={t('specialHours.withdrawMessage')}
        confirmLabel={t('withdraw')}
        onConfirm={withdrawHours}
        onClose={onClose}
      >
        <DateTimeField
          mode="date"
          label={t('specialHours.withdrawnFrom')}
          value={effectiveFrom}
          minDate={today}
          maxDate={lastDate}
          onChange={setEffectiveFrom}
        />
        {effectiveFrom === today && <Notice tone="warning" message={t('hours.todayWarning')} />}
      </ConfirmDialog>
    );
  }
  return (
    <Sheet
      title={hours.name}
      onClose={onClose}
      footer={
        canWithdraw && (
          <Button variant="danger" label={t('withdraw')} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      <View>
        <DetailRow label={t('field.region')} value={formatSettingRegion(hours)} />
        <DetailRow
          label={t('field.dates')}
          value={formatters.formatDateRange(hours.startDate, hours.endDate)}
        />
        <DetailRow label={t('field.hours')} value={formatWeeklyHours(hours, formatters)} />
        {hours.withdrawnFrom && (
          <DetailRow
            label={t('specialHours.withdrawnFrom')}
            value={formatters.formatDate(hours.withdrawnFrom)}
          />
        )}
      </View>
    </Sheet>
  );
}
