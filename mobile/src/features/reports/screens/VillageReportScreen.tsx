import { hasRole } from '@tapak/core/rules/scope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  MonthPicker,
  Panel,
  QueryView,
  ScreenFrame,
} from '../../../shared/components';
import { usePreviousMonth, useRegionLabels } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { ReopenDialog } from '../components/ReopenDialog';
import { FinaliseDialog } from '../components/village/FinaliseDialog';
import { VillageReportView } from '../components/village/VillageReportView';
import { useGetVillageReportQuery } from '../services/reportEndpoints';

export function VillageReportScreen({
  route,
  navigation,
}: ScreenProps<'VillageReport'>): ReactElement {
  const { t } = useTranslation('reports');
  const user = useCurrentUser();
  const previousMonth = usePreviousMonth();
  const { formatRegionName } = useRegionLabels();
  const [openDialog, setOpenDialog] = useState<'finalise' | 'reopen' | null>(null);
  const { villageId, month = previousMonth } = route.params;
  const query = useGetVillageReportQuery({ villageId, month });
  const report = query.currentData;
  const closeDialog = (): void => setOpenDialog(null);

  function renderActions(): ReactElement | null {
    if (!report || report.officials.length === 0) return null;
    if (report.state === 'final') {
      if (user.role !== 'admin') return null;
      return (
        <ButtonRow>
          <Button
            variant="tonal"
            icon="lock-open-variant-outline"
            label={t('reopen.action')}
            onPress={() => setOpenDialog('reopen')}
          />
        </ButtonRow>
      );
    }
    return (
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('finalise.exportDraft')}
          onPress={() => navigation.navigate('Export', { regionId: villageId, month })}
        />
        {hasRole(user, ['head']) && (
          <Button
            label={t('finalise.action')}
            disabled={!report.isMonthClosed || report.undecidedApplicationCount > 0}
            onPress={() => setOpenDialog('finalise')}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <ScreenFrame
      title={t('monthlyRecap')}
      subtitle={query.data && formatRegionName(query.data.region.type, query.data.region.name)}
      width="wide"
      onRefresh={query.refetch}
      footer={renderActions()}
    >
      <Panel>
        <MonthPicker
          month={month}
          onChange={(newMonth) => navigation.setParams({ month: newMonth })}
        />
      </Panel>
      <QueryView query={query}>{(data) => <VillageReportView report={data} />}</QueryView>
      {report && openDialog === 'finalise' && (
        <FinaliseDialog report={report} onClose={closeDialog} />
      )}
      {report && openDialog === 'reopen' && (
        <ReopenDialog region={report.region} month={month} onClose={closeDialog} />
      )}
    </ScreenFrame>
  );
}
