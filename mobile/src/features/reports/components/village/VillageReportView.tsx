import type { VillageReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeskColumns, FlexColumn } from '../../../../shared/components';
import { ChangeList } from '../ChangeList';
import { EmptyMonthPanel } from '../EmptyMonthPanel';
import { FinalReportDetails } from '../FinalReportDetails';
import { ReopeningNotice } from '../ReopeningNotice';
import { EarlierReports } from './EarlierReports';
import { FinalisingChecks } from './FinalisingChecks';
import { ReportFigures } from './ReportFigures';

function StatePanels({ report }: { report: VillageReport }): ReactElement {
  const { t } = useTranslation('reports');
  const [latestRevision] = report.revisions;
  if (!latestRevision) return <FinalisingChecks report={report} />;
  if (latestRevision.status === 'current') return <FinalReportDetails report={latestRevision} />;
  return (
    <>
      <ReopeningNotice reopening={latestRevision.reopening} />
      <ChangeList title={t('village.pendingChanges')} changes={report.pendingChanges} />
      <FinalisingChecks report={report} />
    </>
  );
}

export function VillageReportView({ report }: { report: VillageReport }): ReactElement {
  if (report.officials.length === 0) return <EmptyMonthPanel month={report.month} />;
  return (
    <DeskColumns>
      <FlexColumn>
        <StatePanels report={report} />
        <EarlierReports revisions={report.revisions} />
      </FlexColumn>
      <ReportFigures report={report} />
    </DeskColumns>
  );
}
