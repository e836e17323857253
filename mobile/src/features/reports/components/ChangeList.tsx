import { parseDayMark } from '@tapak/core/rules/day-mark';
import type {
  ComparedField,
  ComparedValue,
  OfficialChange,
} from '@tapak/core/rules/report-changes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, FlexColumn, FlexRow, Panel } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { NO_VALUE } from '../../../shared/i18n/formatters';
import { SPACE } from '../../../shared/theme';
import { useMarkLabels } from '../../dashboard/hooks/useMarkLabels';

interface ChangeLineProps {
  label: string;
  before: string;
  after: string;
}

function ChangeLine({ label, before, after }: ChangeLineProps): ReactElement {
  return (
    <FlexRow justify="space-between" gap="xs" wrap>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <AppText variant="small" color="secondary">
        {`${before || NO_VALUE}  →  `}
        <AppText variant="small" weight="bold">
          {after || NO_VALUE}
        </AppText>
      </AppText>
    </FlexRow>
  );
}

export function ChangeList({
  title,
  changes,
}: {
  title: string;
  changes: OfficialChange[];
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatPercent } = useFormatters();
  const markLabels = useMarkLabels();

  function describeDay(cell: string): string {
    const day = parseDayMark(cell);
    if (!day) return '';
    const status = markLabels[day.mark];
    return day.isExcused ? t('change.excusedDay', { status }) : status;
  }

  function formatValue(field: ComparedField, value: ComparedValue): string {
    const isPercentage = field === 'attendancePct' || field === 'deductionPct';
    return isPercentage && typeof value === 'number' ? formatPercent(value) : String(value ?? '');
  }

  return (
    <Panel title={title} divided={changes.length > 0}>
      {changes.length === 0 && <AppText color="secondary">{t('village.noChanges')}</AppText>}
      {changes.map(({ userId, fullName, kind, days, fields }) => (
        <FlexColumn key={userId} gap="xs" style={styles.official}>
          <AppText weight="semibold">{fullName}</AppText>
          {kind !== 'changed' && (
            <AppText variant="small" color="secondary">
              {t(`change.${kind}`)}
            </AppText>
          )}
          {days.map(({ date, before, after }) => (
            <ChangeLine
              key={date}
              label={formatDate(date, 'weekdayAndDate')}
              before={describeDay(before)}
              after={describeDay(after)}
            />
          ))}
          {fields.map(({ field, before, after }) => (
            <ChangeLine
              key={field}
              label={t(`field.${field}`)}
              before={formatValue(field, before)}
              after={formatValue(field, after)}
            />
          ))}
        </FlexColumn>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ official: { paddingVertical: SPACE.md } });
