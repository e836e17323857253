import { newSpecialHoursSchema } from '@tapak/core/api/schedules';
import type { IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Notice, Panel } from '../../../shared/components';
import {
  DateRangeFields,
  FormScreen,
  FormText,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../shared/forms';
import { useOfficeToday } from '../../../shared/hooks';
import { ISO_WEEKDAYS } from '../../../shared/i18n/formatters';
import { useCurrentUser } from '../../../store/hooks';
import { FormRegion } from '../components/RegionField';
import { WeeklyHoursFields } from '../components/schedules/WeeklyHoursFields';
import { useCreateSpecialHoursMutation } from '../services/specialHoursEndpoints';

export function SpecialHoursFormScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const { regencyId } = useCurrentUser();
  const today = useOfficeToday();
  const closeSavedForm = useCloseSavedForm();
  const [createSpecialHours] = useCreateSpecialHoursMutation();
  const form = useSchemaForm({
    schema: newSpecialHoursSchema,
    defaultValues: {
      name: '',
      regionId: regencyId,
      startDate: null as IsoDate | null,
      endDate: null as IsoDate | null,
      startTime: '08:00',
      endTime: '15:00',
      dayHours: {},
    },
    async onSubmit(values) {
      await createSpecialHours(values).unwrap();
      closeSavedForm();
    },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <FormScreen form={form} title={t('specialHours.add')}>
      <FormProvider {...form}>
        <Panel>
          <FormText
            control={form.control}
            name="name"
            label={t('field.name')}
            hint={t('specialHours.nameHint')}
          />
          <FormRegion control={form.control} name="regionId" label={t('field.region')} />
          <DateRangeFields minDate={today} />
          {startDate === today && <Notice tone="warning" message={t('hours.todayWarning')} />}
        </Panel>
        <Panel title={t('field.hours')}>
          <AppText variant="small" color="secondary">
            {t('specialHours.explanation')}
          </AppText>
          <WeeklyHoursFields weekdays={ISO_WEEKDAYS} allowsOvernight={false} />
        </Panel>
      </FormProvider>
    </FormScreen>
  );
}
