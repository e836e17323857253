import type { ExportFormat } from '@tapak/core/api/reports';
import { getMonth } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MonthPicker,
  Notice,
  Panel,
  QueryView,
  ScreenFrame,
  SegmentedControl,
} from '../../../shared/components';
import { useRegionLabels, useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps, StackParams } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { EditionNotice } from '../components/export/EditionNotice';
import { ExportFooter } from '../components/export/ExportFooter';
import { ExportRegionField } from '../components/export/ExportRegionField';
import { FormatPicker } from '../components/export/FormatPicker';
import { useFileExport } from '../hooks/useFileExport';
import { useGetReportProgressQuery } from '../services/reportEndpoints';

const NOTICE_SKELETON_HEIGHTS = [72];

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('reports');
  const user = useCurrentUser();
  const today = useOfficeToday();
  const { formatRegionName } = useRegionLabels();
  const {
    month = getMonth(today),
    regionId = user.villageId ?? user.subdistrictId ?? user.regencyId,
  } = route.params ?? {};
  const kind = route.params?.kind === 'register' ? 'register' : 'recap';
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const { state, startExport, resetExport } = useFileExport();
  const query = useGetReportProgressQuery({ regionId, month });

  function changeParams(params: StackParams['Export']): void {
    resetExport();
    navigation.setParams(params);
  }

  function changeFormat(newFormat: ExportFormat): void {
    resetExport();
    setFormat(newFormat);
  }

  return (
    <ScreenFrame
      title={t('export.title')}
      subtitle={query.data && formatRegionName(query.data.region.type, query.data.region.name)}
      onRefresh={query.refetch}
      footer={
        <ExportFooter
          state={state}
          label={t('export.submit', { format: t(`export.${format}`) })}
          disabled={kind === 'recap' && query.currentData?.officialCount === 0}
          onExport={() => startExport({ kind, regionId, month, format })}
        />
      }
    >
      <Panel>
        <SegmentedControl
          label={t('export.document')}
          options={[
            { value: 'recap', label: t('monthlyRecap') },
            { value: 'register', label: t('register') },
          ]}
          value={kind}
          onChange={(newKind) => changeParams({ kind: newKind })}
        />
        {kind === 'recap' && (
          <MonthPicker month={month} onChange={(newMonth) => changeParams({ month: newMonth })} />
        )}
        {user.villageId === null && (
          <ExportRegionField
            regionId={regionId}
            onChange={(newRegionId) => changeParams({ regionId: newRegionId })}
          />
        )}
      </Panel>
      <FormatPicker value={format} onChange={changeFormat} />
      {kind === 'recap' ? (
        <QueryView query={query} skeletonHeights={NOTICE_SKELETON_HEIGHTS}>
          {(progress) => <EditionNotice progress={progress} />}
        </QueryView>
      ) : (
        <Notice
          tone="primary"
          title={t('export.registerTitle')}
          message={t('export.registerMessage')}
        />
      )}
    </ScreenFrame>
  );
}
