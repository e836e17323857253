import { useNavigation } from '@react-navigation/native';
import type { RegionOverview } from '@tapak/core/api/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, DataTable, MessageView, Panel } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { useOfficialColumns } from '../hooks/useOfficialColumns';

export function OfficialsPanel({ overview }: { overview: RegionOverview }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const columns = useOfficialColumns();
  const { officials, month } = overview;

  if (officials.length === 0) {
    return (
      <Panel>
        <MessageView
          icon="calendar-blank-outline"
          title={t('officials.emptyTitle', { month: formatMonth(month) })}
          message={t('officials.emptyMessage')}
        />
      </Panel>
    );
  }
  return (
    <Panel title={t('officials.title')} trailing={formatMonth(month, 'medium')}>
      <DataTable
        items={officials}
        columns={columns}
        getKey={(official) => official.userId}
        onPressRow={({ userId }) => navigation.navigate('PersonHistory', { userId, month })}
      />
      {officials.every((official) => official.rates === null) && (
        <AppText variant="caption" color="secondary">
          {t('officials.noRule')}
        </AppText>
      )}
    </Panel>
  );
}
