import type { Application } from '@tapak/core/api/applications';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';

interface ApplicationLabels {
  /** `Sick` or `Correction` */
  formatTitle(application: Application): string;
  /** `8 – 9 Feb 2027` or `8 Feb 2027 · Departure` */
  formatPeriod(application: Application): string;
}

export function useApplicationLabels(): ApplicationLabels {
  const { t } = useTranslation(['applications', 'common']);
  const { formatDateRange } = useFormatters();
  return {
    formatTitle: ({ type }) => (type ? t(`common:leaveType.${type}`) : t('correction')),
    formatPeriod({ startDate, endDate, part }) {
      const dates = formatDateRange(startDate, endDate);
      return part ? `${dates} · ${t(`common:excusePart.${part}`)}` : dates;
    },
  };
}
