import { useNavigation } from '@react-navigation/native';
import type { FinalReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';

export function EarlierReports({ revisions }: { revisions: FinalReport[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const earlierReports = revisions.filter((report) => report.status !== 'current');
  if (earlierReports.length === 0) return null;
  return (
    <Panel title={t('village.earlierReports')} divided>
      {earlierReports.map(({ id, revision, finalisedAt }) => (
        <MenuRow
          key={id}
          icon="history"
          tone="neutral"
          title={revision === 0 ? t('firstEdition') : t('revision', { revision })}
          subtitle={formatDateTime(finalisedAt)}
          onPress={() => navigation.navigate('FinalReport', { id })}
        />
      ))}
    </Panel>
  );
}
