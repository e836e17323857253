import type { PostingTerms } from '@tapak/core/rules/posting-terms';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '../../../../shared/forms';
import { useFormatters } from '../../../../shared/hooks';
import { flattenPages } from '../../../../store/paging';
import { useListSchedulesInfiniteQuery } from '../../../setup/services/scheduleEndpoints';

export function PostingScheduleField({ villageId }: { villageId: string }): ReactElement {
  const { t } = useTranslation('people');
  const { formatClockTime } = useFormatters();
  const { control } = useFormContext<PostingTerms>();
  const query = useListSchedulesInfiniteQuery({ villageId });
  const schedules = flattenPages(query.currentData);
  return (
    <FormSelect
      optional
      control={control}
      name="scheduleId"
      label={t('fields.scheduleId')}
      placeholder={t('posting.defaultSchedule')}
      query={query}
      options={schedules.map((schedule) => ({
        value: schedule.id,
        label: schedule.name,
        description: `${formatClockTime(schedule.startTime)} – ${formatClockTime(schedule.endTime)}`,
      }))}
    />
  );
}
