import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView, Panel } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

export function EmptyMonthPanel({ month }: { month: IsoMonth }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMonth } = useFormatters();
  return (
    <Panel>
      <MessageView
        icon="calendar-blank-outline"
        title={t('empty.title', { month: formatMonth(month) })}
        message={t('empty.message')}
      />
    </Panel>
  );
}
