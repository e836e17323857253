import type { RegionSummary } from '@tapak/core/api/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { SPACE, useIsCompact, useIsDesk } from '../../../../shared/theme';

const TOTAL_FIELDS = [
  { status: 'late', field: 'lateCount' },
  { status: 'early', field: 'earlyCount' },
  { status: 'leave', field: 'leaveDays' },
  { status: 'absent', field: 'absentDays' },
] as const;

export function MonthTotals({ region }: { region: RegionSummary }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatNumber } = useFormatters();
  const isDesk = useIsDesk();
  const phoneStyle = useIsCompact() ? styles.fullWidth : styles.halfWidth;
  if (region.workDays === 0) {
    return (
      <AppText variant="small" color="secondary">
        {t('month.noFiguresHint')}
      </AppText>
    );
  }
  return (
    <View style={styles.totals}>
      {TOTAL_FIELDS.map(({ status, field }) => (
        <AppText key={field} variant="small" color="secondary" style={!isDesk && phoneStyle}>
          <AppText variant="small" weight="bold">
            {formatNumber(region[field])}
          </AppText>
          {` ${t(`common:dayStatus.${status}`)}`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.xs,
  },
  fullWidth: { width: '100%' },
  halfWidth: { width: '50%' },
});
