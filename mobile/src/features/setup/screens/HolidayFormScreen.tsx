import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { newHolidaySchema, type Holiday } from '@tapak/core/api/holidays';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  DetailRow,
  Notice,
  Panel,
  ScreenFrame,
} from '../../../shared/components';
import { FormDate, FormFallback, FormScreen, FormText, useSchemaForm } from '../../../shared/forms';
import { useFormatters, useRegionLabels, useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { LockedField } from '../components/LockedField';
import { FormRegion } from '../components/RegionField';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';
import {
  useCreateHolidayMutation,
  useGetHolidayQuery,
  useUpdateHolidayMutation,
} from '../services/holidayEndpoints';

function WithdrawHolidayButton({ holiday }: { holiday: Holiday }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatDate } = useFormatters();
  const [updateHoliday] = useUpdateHolidayMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('holiday.withdraw')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('holiday.withdrawTitle')}
          message={t('holiday.withdrawMessage', { date: formatDate(holiday.date, 'full') })}
          confirmLabel={t('withdraw')}
          onConfirm={() => updateHoliday({ id: holiday.id, withdrawn: true }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function HolidayForm({ holiday }: { holiday?: Holiday }): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { regencyId } = useCurrentUser();
  const { formatDate } = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const today = useOfficeToday();
  const { showConfirmation, finalMonthsSheet } = useChangeConfirmation(useNavigation().goBack);
  const [createHoliday] = useCreateHolidayMutation();
  const [updateHoliday] = useUpdateHolidayMutation();
  const form = useSchemaForm({
    schema: newHolidaySchema,
    defaultValues: {
      name: holiday?.name ?? '',
      date: holiday?.date ?? null,
      regionId: holiday?.regionId ?? regencyId,
    },
    async onSubmit(values) {
      const request = holiday
        ? updateHoliday({ ...values, id: holiday.id })
        : createHoliday(values);
      showConfirmation(t('common:saved'), await request.unwrap());
    },
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const hasStarted = holiday !== undefined && holiday.date <= today;
  return (
    <FormScreen form={form} title={t(holiday ? 'holiday.title' : 'holiday.add')}>
      <Panel>
        <FormText control={control} name="name" label={t('field.name')} autoCapitalize="words" />
        {hasStarted ? (
          <LockedField
            label={t('field.date')}
            value={formatDate(holiday.date, 'full')}
            hint={t('holiday.startedHint')}
          />
        ) : (
          <FormDate control={control} name="date" label={t('field.date')} />
        )}
        {!hasStarted && date !== null && date <= today && (
          <Notice tone="warning" message={t('holiday.pastWarning')} />
        )}
        {holiday ? (
          <LockedField label={t('field.region')} value={formatSettingRegion(holiday)} />
        ) : (
          <FormRegion control={control} name="regionId" label={t('field.region')} />
        )}
      </Panel>
      {holiday && !hasStarted && <WithdrawHolidayButton holiday={holiday} />}
      {finalMonthsSheet}
    </FormScreen>
  );
}

export function HolidayFormScreen({ route }: ScreenProps<'HolidayForm'>): ReactElement {
  const { t } = useTranslation('setup');
  const { formatDate, formatDateTime } = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const holidayId = route.params?.holidayId;
  const query = useGetHolidayQuery(holidayId ?? skipToken);
  const holiday = query.currentData;
  if (holidayId && !holiday) return <FormFallback title={t('holiday.title')} query={query} />;
  if (!holiday?.withdrawnAt) return <HolidayForm key={holidayId} holiday={holiday} />;
  return (
    <ScreenFrame title={t('holiday.title')}>
      <Notice title={t('holiday.withdrawn')} message={formatDateTime(holiday.withdrawnAt)} />
      <Panel divided>
        <DetailRow label={t('field.name')} value={holiday.name} />
        <DetailRow label={t('field.date')} value={formatDate(holiday.date, 'full')} />
        <DetailRow label={t('field.region')} value={formatSettingRegion(holiday)} />
      </Panel>
    </ScreenFrame>
  );
}
