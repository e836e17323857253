import type { MonthHistory } from '@tapak/core/api/attendance';
import { LEAVE_TYPES } from '@tapak/core/rules/day';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, Panel, StatusPill } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import type { ForegroundColor } from '../../../../shared/theme';
import { MonthTiles } from '../MonthTiles';
import { DeductionSum } from './DeductionSum';

interface PercentFigureProps {
  label: string;
  percent: number | null;
  color?: ForegroundColor;
}

function PercentFigure({ label, percent, color }: PercentFigureProps): ReactElement {
  const value = useFormatters().formatPercent(percent);
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <AppText variant="title" color={color}>
        {value}
      </AppText>
    </View>
  );
}

/** The counts that have no tile. Those that are zero are omitted. */
function MinorCounts({ recap }: Pick<MonthHistory, 'recap'>): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const counts = [
    { label: t('common:dayStatus.early'), count: recap.earlyCount },
    ...LEAVE_TYPES.map((type) => ({
      label: t(`common:leaveType.${type}`),
      count: recap[`${type}Days`],
    })),
    { label: t('excused'), count: recap.excusedDays },
  ];
  return (
    <FlexRow wrap gap="xs">
      <StatusPill label={`${t('figures.workDays')}: ${recap.workDays}`} />
      {counts
        .filter(({ count }) => count)
        .map(({ label, count }) => (
          <StatusPill key={label} label={`${label}: ${count}`} />
        ))}
    </FlexRow>
  );
}

export function MonthFiguresPanel({
  history: { recap, final },
}: {
  history: MonthHistory;
}): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const { deductionPct, rates, throughDate } = recap;
  return (
    <Panel
      title={t('figures.title')}
      trailing={
        final ? (
          <StatusPill tone="success" icon="lock-outline" label={t('figures.final')} />
        ) : (
          throughDate && t('figures.through', { date: formatDate(throughDate, 'short') })
        )
      }
    >
      {throughDate === null ? (
        <AppText variant="small" color="secondary">
          {t('figures.pending')}
        </AppText>
      ) : (
        <>
          <FlexRow wrap>
            <PercentFigure label={t('figures.attendance')} percent={recap.attendancePct} />
            {deductionPct !== undefined && (
              <PercentFigure
                label={t('figures.deduction')}
                percent={deductionPct}
                color={deductionPct > 0 ? 'danger' : 'text'}
              />
            )}
          </FlexRow>
          {rates !== undefined && <DeductionSum counts={recap} rates={rates} />}
          <MonthTiles counts={recap} />
          <MinorCounts recap={recap} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
