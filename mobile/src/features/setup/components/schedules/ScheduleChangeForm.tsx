import { newScheduleSchema, type Schedule, type ScheduleVersion } from '@tapak/core/api/schedules';
import { getDefaultEffectiveDate, selectVersion } from '@tapak/core/rules/effective-dates';
import { getLaterDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { FormScreen, useCloseSavedForm, useSchemaForm } from '../../../../shared/forms';
import { useFormatters, useRegionLabels, useOfficeToday } from '../../../../shared/hooks';
import { formatScheduleTerms } from '../../services/formatHours';
import { useUpdateScheduleMutation } from '../../services/scheduleEndpoints';
import { VersionHistory } from '../VersionHistory';
import { ScheduleFields, type ScheduleFormValues } from './ScheduleFields';

export function ScheduleChangeForm({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation('setup');
  const formatters = useFormatters();
  const { formatRegion } = useRegionLabels();
  const today = useOfficeToday();
  const closeSavedForm = useCloseSavedForm();
  const [updateSchedule] = useUpdateScheduleMutation();
  const { id, villageId, name, isDefault, versions } = schedule;
  const defaultDate = getDefaultEffectiveDate('change', today);

  function toFormValues(version: ScheduleVersion): ScheduleFormValues & { villageId: string } {
    const effectiveFrom = getLaterDate(version.effectiveFrom, defaultDate);
    return { ...version, villageId, name, isDefault, effectiveFrom };
  }

  const form = useSchemaForm({
    schema: newScheduleSchema,
    defaultValues: toFormValues(
      selectVersion(versions, (version) => version.effectiveFrom <= defaultDate),
    ),
    async onSubmit(values) {
      // Repeating `isDefault` would bring a default that is planned for a later date forward.
      await updateSchedule({
        ...values,
        id,
        isDefault: isDefault ? undefined : values.isDefault,
      }).unwrap();
      closeSavedForm();
    },
  });
  const effectiveFrom = useWatch({ control: form.control, name: 'effectiveFrom' }) ?? defaultDate;
  const nextVersion = versions.filter((version) => version.effectiveFrom > effectiveFrom).at(-1);

  return (
    <FormScreen
      form={form}
      title={t('schedule.title')}
      subtitle={formatRegion({
        type: 'village',
        name: schedule.villageName,
        parentName: schedule.subdistrictName,
      })}
    >
      <FormProvider {...form}>
        <ScheduleFields
          isNew={false}
          isDefaultLocked={isDefault}
          dateNotice={
            nextVersion && (
              <Notice
                message={t('versions.laterVersion', {
                  start: formatters.formatDate(nextVersion.effectiveFrom),
                })}
              />
            )
          }
        />
      </FormProvider>
      <VersionHistory
        versions={versions.map((version) => ({
          start: formatters.formatDate(version.effectiveFrom),
          summary: `${formatScheduleTerms(version, formatters)}\n${t('schedule.graceShort')} ${formatters.formatDuration(version.graceMin)}`,
          isPlanned: version.effectiveFrom > today,
          onEdit: () => form.reset(toFormValues(version)),
        }))}
      />
    </FormScreen>
  );
}
