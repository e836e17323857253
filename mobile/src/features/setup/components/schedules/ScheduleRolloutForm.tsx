import type { Region } from '@tapak/core/api/regions';
import { scheduleRolloutSchema } from '@tapak/core/api/schedules';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, useCloseSavedForm, useSchemaForm } from '../../../../shared/forms';
import { useRollOutScheduleMutation } from '../../services/scheduleEndpoints';
import { NEW_SCHEDULE_VALUES, ScheduleFields } from './ScheduleFields';
import { TargetRegionsPanel } from './TargetRegionsPanel';

/** Applies one schedule to every village of the chosen regions. */
export function ScheduleRolloutForm(): ReactElement {
  const { t } = useTranslation('setup');
  const closeSavedForm = useCloseSavedForm();
  const [rollOutSchedule] = useRollOutScheduleMutation();
  const [regions, setRegions] = useState<Region[]>([]);
  const form = useSchemaForm({
    schema: scheduleRolloutSchema,
    defaultValues: {
      ...NEW_SCHEDULE_VALUES,
      name: t('rollout.defaultName') as string,
      isDefault: true,
      regionIds: [] as string[],
    },
    async onSubmit(values) {
      const { created, updated } = await rollOutSchedule(values).unwrap();
      closeSavedForm(t('rollout.applied', { count: created + updated }));
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'regionIds' });
  const villageCount = regions.reduce((total, region) => total + region.villageCount, 0);

  function changeRegions(newRegions: Region[]): void {
    setRegions(newRegions);
    field.onChange(newRegions.map((region) => region.id));
  }

  return (
    <FormScreen
      form={form}
      title={t('schedule.add')}
      submitLabel={villageCount > 0 ? t('rollout.apply', { count: villageCount }) : undefined}
    >
      <TargetRegionsPanel
        regions={regions}
        error={fieldState.error?.message}
        onChange={changeRegions}
      />
      <FormProvider {...form}>
        <ScheduleFields isNew nameHint={t('rollout.nameHint')} />
      </FormProvider>
    </FormScreen>
  );
}
