import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallback } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { DeductionRuleForm } from '../components/deduction-rules/DeductionRuleForm';
import { useGetDeductionRuleQuery } from '../services/deductionRuleEndpoints';

export function DeductionRuleFormScreen({ route }: ScreenProps<'DeductionRuleForm'>): ReactElement {
  const { t } = useTranslation('setup');
  const ruleId = route.params?.ruleId;
  const query = useGetDeductionRuleQuery(ruleId ?? skipToken);
  if (ruleId && !query.currentData) return <FormFallback title={t('rule.title')} query={query} />;
  return <DeductionRuleForm key={ruleId} rule={query.currentData} />;
}
