import type { DeductionRule } from '@tapak/core/api/deduction-rules';
import { getMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FlexColumn,
  FlexRow,
  StatusPill,
  type TableColumn,
} from '../../../shared/components';
import {
  useFormatters,
  useRegionLabels,
  useRouteSearch,
  useOfficeToday,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { SettingsList } from '../components/SettingsList';
import { RATE_FIELDS, useRatesFormatter } from '../hooks/useRatesFormatter';
import { useListDeductionRulesInfiniteQuery } from '../services/deductionRuleEndpoints';

function RuleStatusPill({ rule }: { rule: DeductionRule }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useOfficeToday());
  const nextVersion = rule.versions
    .filter((version) => version.effectiveMonth > currentMonth)
    .at(-1);
  const month = formatMonth((nextVersion ?? rule).effectiveMonth, 'medium');
  if (!nextVersion) return <StatusPill tone="success" label={t('rule.since', { month })} />;
  return (
    <StatusPill
      tone="primary"
      label={t(rule.effectiveMonth > currentMonth ? 'rule.startsIn' : 'rule.changesIn', { month })}
    />
  );
}

export function DeductionRulesScreen({ navigation }: ScreenProps<'DeductionRules'>): ReactElement {
  const { t } = useTranslation('setup');
  const { formatRate } = useFormatters();
  const formatRates = useRatesFormatter();
  const { formatSettingRegion } = useRegionLabels();
  const search = useRouteSearch();
  const query = useListDeductionRulesInfiniteQuery({ search: search.debouncedText });
  const rateColumns = RATE_FIELDS.map((field): TableColumn<DeductionRule> => ({
    key: field,
    title: t(`rule.shortLabel.${field}`),
    renderCell: (rule) => formatRate(rule[field]),
  }));
  return (
    <SettingsList
      title={t('menu.DeductionRules.title')}
      addAction={{ label: t('rule.add'), onPress: () => navigation.navigate('DeductionRuleForm') }}
      search={search}
      searchLabel={t('searchRegion')}
      query={query}
      getCard={(rule) => ({
        title: formatSettingRegion(rule),
        children: (
          <FlexColumn gap="sm">
            <AppText variant="small" color="secondary">
              {formatRates(rule)}
            </AppText>
            <FlexRow>
              <RuleStatusPill rule={rule} />
            </FlexRow>
          </FlexColumn>
        ),
      })}
      columns={[
        {
          key: 'region',
          title: t('field.region'),
          flex: 1.5,
          renderCell: (rule) => formatSettingRegion(rule),
        },
        ...rateColumns,
        {
          key: 'status',
          title: t('field.status'),
          width: 140,
          renderCell: (rule) => <RuleStatusPill rule={rule} />,
        },
      ]}
      onPressItem={(rule) => navigation.navigate('DeductionRuleForm', { ruleId: rule.id })}
      empty={{
        icon: 'percent-outline',
        title: t('rule.emptyTitle'),
        message: t('rule.emptyMessage'),
      }}
    />
  );
}
