import { periodSchema } from '@tapak/core/api/applications';
import type { DateRange } from '@tapak/core/rules/facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { useCountWorkDaysQuery } from '../../services/applicationEndpoints';

export function WorkDayNotice({ period }: { period: DateRange }): ReactElement | null {
  const { t } = useTranslation('applications');
  const isValid = periodSchema.safeParse(period).success;
  const { currentData, isError } = useCountWorkDaysQuery(period, { skip: !isValid });

  if (!isValid) return null;
  if (!currentData) {
    const message = t(isError ? 'form.countFailed' : 'form.counting');
    return <Notice tone="neutral" icon="calendar-blank-outline" message={message} />;
  }
  const count = currentData.workDays;
  if (count === 0) return <Notice tone="warning" message={t('form.coversNone')} />;
  return <Notice icon="calendar-check-outline" message={t('form.covers', { count })} />;
}
