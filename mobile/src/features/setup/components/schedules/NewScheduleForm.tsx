import { newScheduleSchema } from '@tapak/core/api/schedules';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, useCloseSavedForm, useSchemaForm } from '../../../../shared/forms';
import { useRegionLabels } from '../../../../shared/hooks';
import { useGetRegionQuery } from '../../services/regionEndpoints';
import { useCreateScheduleMutation } from '../../services/scheduleEndpoints';
import { NEW_SCHEDULE_VALUES, ScheduleFields } from './ScheduleFields';

export function NewScheduleForm({ villageId }: { villageId: string }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatRegion } = useRegionLabels();
  const closeSavedForm = useCloseSavedForm();
  const village = useGetRegionQuery(villageId).currentData;
  const [createSchedule] = useCreateScheduleMutation();
  const form = useSchemaForm({
    schema: newScheduleSchema,
    defaultValues: { ...NEW_SCHEDULE_VALUES, villageId },
    async onSubmit(values) {
      await createSchedule(values).unwrap();
      closeSavedForm();
    },
  });
  return (
    <FormScreen form={form} title={t('schedule.add')} subtitle={village && formatRegion(village)}>
      <FormProvider {...form}>
        <ScheduleFields isNew nameHint={t('schedule.nameHint')} />
      </FormProvider>
    </FormScreen>
  );
}
