import { useNavigation } from '@react-navigation/native';
import type { ReportProgress } from '@tapak/core/api/reports';
import { isRegionFinal, type FinalCounts, type ReportState } from '@tapak/core/rules/report-state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlexRow, Icon, MenuRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useIsCompact } from '../../../../shared/theme';
import { ReportStatePill } from '../ReportStatePill';

interface ChildRow {
  id: string;
  name: string;
  state: ReportState;
  detail: string | null;
  onPress(): void;
}

/** The regions that the report is waiting for come first. */
const STATE_ORDER: readonly ReportState[] = ['reopened', 'draft', 'final', 'not_started'];

function getSubdistrictState(counts: FinalCounts): ReportState {
  if (counts.startedCount === 0) return 'not_started';
  return isRegionFinal(counts) ? 'final' : 'draft';
}

/** A regency's sub-districts, or a sub-district's villages. */
export function ChildRegionList({ progress }: { progress: ReportProgress }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormatters();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const { month } = progress;
  const isRegency = progress.region.type === 'regency';

  function createSubdistrictRow({
    id,
    name,
    ...counts
  }: ReportProgress['subdistricts'][number]): ChildRow {
    return {
      id,
      name,
      state: getSubdistrictState(counts),
      detail: t('region.subdistrictProgress', counts),
      onPress: () => navigation.navigate('RegionReports', { regionId: id, month }),
    };
  }

  function createVillageRow({
    id,
    name,
    state,
    revision,
    attendancePct,
  }: ReportProgress['villages'][number]): ChildRow {
    const attendance = t('region.attendance', { percent: formatPercent(attendancePct) });
    return {
      id,
      name,
      state,
      detail: revision ? `${attendance} · ${t('revision', { revision })}` : attendance,
      onPress: () => navigation.navigate('VillageReport', { villageId: id, month }),
    };
  }

  const rows = isRegency
    ? progress.subdistricts.map(createSubdistrictRow)
    : progress.villages.map(createVillageRow);
  rows.sort(
    (first, second) => STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state),
  );
  if (rows.length === 0) return null;
  return (
    <Panel title={t(isRegency ? 'region.subdistricts' : 'region.villages')} divided>
      {rows.map(({ id, name, state, detail, onPress }) => (
        <MenuRow
          key={id}
          title={name}
          subtitle={state === 'not_started' ? null : detail}
          trailing={
            !isCompact && (
              <FlexRow gap="xs">
                <ReportStatePill state={state} />
                <Icon name="chevron-right" />
              </FlexRow>
            )
          }
          onPress={onPress}
        >
          {isCompact && <ReportStatePill state={state} />}
        </MenuRow>
      ))}
    </Panel>
  );
}
