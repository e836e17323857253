import type { DayMatrix } from '@tapak/core/api/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MessageView,
  MonthPicker,
  Panel,
  QueryView,
  ScreenFrame,
} from '../../../shared/components';
import { useFormatters, useMonthParam, useRegionLabels } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { SPACE } from '../../../shared/theme';
import { MarkLegend } from '../components/matrix/MarkLegend';
import { MatrixGrid } from '../components/matrix/MatrixGrid';
import { useGetDayMatrixQuery } from '../services/overviewEndpoints';

function MatrixContent({ matrix }: { matrix: DayMatrix }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatMonth } = useFormatters();
  if (matrix.rows.length === 0) {
    const title = t('officials.emptyTitle', { month: formatMonth(matrix.month) });
    return (
      <MessageView
        icon="calendar-blank-outline"
        title={title}
        message={t('officials.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Panel style={styles.gridPanel}>
        <MatrixGrid key={matrix.month} matrix={matrix} />
      </Panel>
      <MarkLegend />
    </>
  );
}

export function DayMatrixScreen({ route, navigation }: ScreenProps<'DayMatrix'>): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatRegionName } = useRegionLabels();
  const month = useMonthParam(route.params.month);
  const query = useGetDayMatrixQuery({ villageId: route.params.villageId, month });
  return (
    <ScreenFrame
      title={t('matrix.title')}
      subtitle={query.data && formatRegionName('village', query.data.villageName)}
      width="wide"
      onRefresh={query.refetch}
    >
      <Panel>
        <MonthPicker
          month={month}
          onChange={(newMonth) => navigation.setParams({ month: newMonth })}
        />
      </Panel>
      <QueryView query={query} skeletonHeights={[420]}>
        {(matrix) => <MatrixContent matrix={matrix} />}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ gridPanel: { paddingLeft: SPACE.md, paddingRight: SPACE.xs } });
