import type { ScheduleTerms } from '@tapak/core/rules/shift';
import type { IsoDate } from '@tapak/core/time';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Panel } from '../../../../shared/components';
import { FormDate, FormNumber, FormSwitch, FormText } from '../../../../shared/forms';
import { useOfficeToday } from '../../../../shared/hooks';
import { WeeklyHoursFields } from './WeeklyHoursFields';
import { WorkDaysField } from './WorkDaysField';

export interface ScheduleFormValues extends ScheduleTerms {
  name: string;
  isDefault: boolean;
  effectiveFrom: IsoDate | null;
}

export const NEW_SCHEDULE_VALUES: ScheduleFormValues = {
  name: '',
  workDays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '16:00',
  dayHours: {},
  graceMin: 10,
  isDefault: false,
  effectiveFrom: null,
};

interface ScheduleFieldsProps {
  isNew: boolean;
  /** A default schedule stays the default until another one replaces it. */
  isDefaultLocked?: boolean;
  nameHint?: string;
  /** Shown below the effective date. */
  dateNotice?: ReactNode;
}

/** The `ScheduleFormValues` of the enclosing `FormProvider`. */
export function ScheduleFields({
  isNew,
  isDefaultLocked,
  nameHint,
  dateNotice,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('setup');
  const today = useOfficeToday();
  const { control } = useFormContext<ScheduleFormValues>();
  const [workDays, effectiveFrom] = useWatch({ control, name: ['workDays', 'effectiveFrom'] });
  return (
    <>
      <Panel>
        <FormText control={control} name="name" label={t('schedule.name')} hint={nameHint} />
        <WorkDaysField />
      </Panel>
      <Panel title={t('field.hours')}>
        <WeeklyHoursFields weekdays={workDays} allowsOvernight />
        <FormNumber
          control={control}
          name="graceMin"
          label={t('schedule.grace')}
          hint={t('schedule.graceHint')}
          keypad="integer"
          trailing={t('schedule.minutes')}
        />
      </Panel>
      <Panel>
        <FormDate
          optional={isNew}
          control={control}
          name="effectiveFrom"
          label={t('field.effectiveFrom')}
          placeholder={t('field.automatic')}
          hint={t(isNew ? 'schedule.newDateHint' : 'schedule.changeDateHint')}
          minDate={today}
        />
        {effectiveFrom === today && <Notice tone="warning" message={t('hours.todayWarning')} />}
        {dateNotice}
        <FormSwitch
          control={control}
          name="isDefault"
          label={t('schedule.isDefault')}
          hint={t(isDefaultLocked ? 'schedule.defaultLockedHint' : 'schedule.defaultHint')}
          disabled={isDefaultLocked}
        />
      </Panel>
    </>
  );
}
