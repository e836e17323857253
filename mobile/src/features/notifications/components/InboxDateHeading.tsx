import { addDays, type IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../shared/hooks';

export function InboxDateHeading({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatDate } = useFormatters();
  const today = useOfficeToday();
  const relativeNames = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return <SectionTitle title={relativeNames[date] ?? formatDate(date, 'full')} />;
}
