import type { IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeskColumns } from '../components';
import { FormDate } from './choiceFields';

/** The `startDate` and `endDate` of the enclosing `FormProvider`. */
export function DateRangeFields({ minDate }: { minDate?: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Record<'startDate' | 'endDate', IsoDate | null>>();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  // A range of one day stays one day, so that picking an earlier start does not widen it unseen.
  function adjustEndDate(newStartDate: IsoDate): void {
    if (endDate === null || endDate === startDate || endDate < newStartDate) {
      setValue('endDate', newStartDate, { shouldValidate: true });
    }
  }

  return (
    <DeskColumns>
      <FormDate
        control={control}
        name="startDate"
        label={t('startDate')}
        minDate={minDate}
        onValueChange={adjustEndDate}
      />
      <FormDate
        control={control}
        name="endDate"
        label={t('endDate')}
        minDate={startDate ?? minDate}
      />
    </DeskColumns>
  );
}
