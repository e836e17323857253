import {
  newDeductionRuleSchema,
  ratesInputSchema,
  type DeductionRule,
  type DeductionRuleVersion,
} from '@tapak/core/api/deduction-rules';
import { getDefaultEffectiveMonth, selectVersion } from '@tapak/core/rules/effective-dates';
import type { DeductionRates } from '@tapak/core/rules/recap';
import { addMonths, getLaterDate, getMonth, type IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeskColumns, Notice, Panel } from '../../../../shared/components';
import {
  FormNumber,
  FormScreen,
  FormSelect,
  useCloseSavedForm,
  useSchemaForm,
} from '../../../../shared/forms';
import { useFormatters, useRegionLabels, useOfficeToday } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../../store/hooks';
import { useRatesFormatter } from '../../hooks/useRatesFormatter';
import { useSaveDeductionRuleMutation } from '../../services/deductionRuleEndpoints';
import { FormRegion } from '../RegionField';
import { VersionHistory } from '../VersionHistory';
import { WorkedExample } from './WorkedExample';

const SELECTABLE_MONTH_COUNT = 13;

type TypedRates = Record<keyof DeductionRates, number | null>;
type RuleFormValues = TypedRates & { regionId: string; effectiveMonth: IsoMonth | null };

const EMPTY_RATES: TypedRates = {
  latePctPerEvent: null,
  earlyPctPerEvent: null,
  absentPctPerDay: null,
  maxPctPerMonth: null,
};

/** An empty rate counts as 0 and an empty cap as none, so that the example follows each keystroke. */
function toExampleRates(rates: Partial<TypedRates>): DeductionRates | null {
  const result = ratesInputSchema.safeParse({
    latePctPerEvent: rates.latePctPerEvent ?? 0,
    earlyPctPerEvent: rates.earlyPctPerEvent ?? 0,
    absentPctPerDay: rates.absentPctPerDay ?? 0,
    maxPctPerMonth: rates.maxPctPerMonth ?? 100,
  });
  return result.data ?? null;
}

export function DeductionRuleForm({ rule }: { rule?: DeductionRule }): ReactElement {
  const { t } = useTranslation('setup');
  const { regencyId } = useCurrentUser();
  const { formatMonth } = useFormatters();
  const formatRates = useRatesFormatter();
  const { formatSettingRegion } = useRegionLabels();
  const today = useOfficeToday();
  const closeSavedForm = useCloseSavedForm();
  const [saveDeductionRule] = useSaveDeductionRuleMutation();
  const currentMonth = getMonth(today);
  const defaultMonth = getDefaultEffectiveMonth('change', today);
  const months = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, index),
  );

  function toFormValues(version: DeductionRuleVersion | undefined): RuleFormValues {
    const regionId = rule?.regionId ?? regencyId;
    if (!version) return { ...EMPTY_RATES, regionId, effectiveMonth: null };
    return {
      ...version,
      regionId,
      effectiveMonth: getLaterDate(version.effectiveMonth, defaultMonth),
    };
  }

  const form = useSchemaForm({
    schema: newDeductionRuleSchema,
    defaultValues: toFormValues(
      rule && selectVersion(rule.versions, (version) => version.effectiveMonth <= defaultMonth),
    ),
    async onSubmit(values) {
      const savedRule = await saveDeductionRule(values).unwrap();
      closeSavedForm(t('rule.saved', { month: formatMonth(savedRule.effectiveMonth) }));
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const nextVersion = rule?.versions
    .filter((version) => version.effectiveMonth > (values.effectiveMonth ?? defaultMonth))
    .at(-1);

  function renderRateField(name: keyof DeductionRates): ReactElement {
    return (
      <FormNumber control={control} name={name} label={t(`rule.label.${name}`)} trailing="%" />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(rule ? 'rule.title' : 'rule.add')}
      subtitle={rule && formatSettingRegion(rule)}
    >
      <Panel title={t('rule.rates')}>
        <DeskColumns>
          {renderRateField('latePctPerEvent')}
          {renderRateField('earlyPctPerEvent')}
        </DeskColumns>
        <DeskColumns>
          {renderRateField('absentPctPerDay')}
          {renderRateField('maxPctPerMonth')}
        </DeskColumns>
      </Panel>
      <WorkedExample rates={toExampleRates(values)} />
      <Panel>
        {!rule && (
          <FormRegion
            control={control}
            name="regionId"
            label={t('field.region')}
            hint={t('rule.regionHint')}
          />
        )}
        <FormSelect
          optional={!rule}
          control={control}
          name="effectiveMonth"
          label={t('field.effectiveFrom')}
          placeholder={t('field.automatic')}
          hint={t(rule ? 'rule.changeMonthHint' : 'rule.newMonthHint')}
          initialLabel={values.effectiveMonth && formatMonth(values.effectiveMonth)}
          options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
        />
        {values.effectiveMonth === currentMonth && (
          <Notice tone="warning" message={t('rule.thisMonthWarning')} />
        )}
        {nextVersion && (
          <Notice
            message={t('versions.laterVersion', { start: formatMonth(nextVersion.effectiveMonth) })}
          />
        )}
      </Panel>
      {rule && (
        <VersionHistory
          versions={rule.versions.map((version) => ({
            start: formatMonth(version.effectiveMonth),
            summary: formatRates(version),
            isPlanned: version.effectiveMonth > currentMonth,
            onEdit: () => form.reset(toFormValues(version)),
          }))}
        />
      )}
    </FormScreen>
  );
}
