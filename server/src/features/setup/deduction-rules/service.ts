import { deductionRatesSchema } from '@tapak/core/api/attendance';
import type {
  DeductionRule,
  DeductionRuleChange,
  NewDeductionRule,
} from '@tapak/core/api/deduction-rules';
import { getDefaultEffectiveMonth, type SettingWriteKind } from '@tapak/core/rules/effective-dates';
import { getMonth, type IsoDate, type IsoMonth } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertFieldUnchanged } from '../../../input-checks';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { requestRegionSettlement } from '../../../records/settlement/request-settlement';
import { createAuditRecorder } from '../audit-recorder';
import { loadRegionToday } from '../regions/queries';
import { findRegionRuleId, insertRuleVersion, loadDeductionRule } from './queries';

function resolveEffectiveMonth(
  kind: SettingWriteKind,
  requestedMonth: IsoMonth | null | undefined,
  today: IsoDate,
): IsoMonth {
  const month = requestedMonth ?? getDefaultEffectiveMonth(kind, today);
  if (month < getMonth(today)) throw createFieldError('effectiveMonth', 'month_in_past');
  return month;
}

const auditRule = createAuditRecorder<DeductionRule>({
  entityType: 'deduction_rule',
  getName: (rule) => rule.regionName,
  getFields: ({ effectiveMonth, ...rule }) => ({
    effectiveMonth,
    ...deductionRatesSchema.parse(rule),
  }),
});

export async function updateDeductionRule(
  tx: Transaction,
  actor: Actor,
  ruleId: string,
  change: DeductionRuleChange,
): Promise<DeductionRule> {
  const current = await loadDeductionRule(tx, actor, ruleId);
  assertFieldUnchanged('regionId', change, current);
  const today = await loadRegionToday(tx, current.regionId);
  // An undated change must not make a rule start earlier than it was planned to.
  const plannedStart = current.effectiveMonth > getMonth(today) ? current.effectiveMonth : null;
  const effectiveMonth = resolveEffectiveMonth(
    'change',
    change.effectiveMonth ?? plannedStart,
    today,
  );

  const before = await loadDeductionRule(tx, actor, ruleId, effectiveMonth);
  const rates = deductionRatesSchema.parse({ ...before, ...change });
  const needsVersion =
    effectiveMonth < before.effectiveMonth ||
    !isDeepStrictEqual(rates, deductionRatesSchema.parse(before));
  if (!needsVersion) return before;

  await insertRuleVersion(tx, { ...before, ...rates, effectiveMonth });
  const after = await loadDeductionRule(tx, actor, ruleId, effectiveMonth);
  await auditRule(tx, actor, before, after);
  await requestRegionSettlement(tx, after.regionId);
  return after;
}

export async function createDeductionRule(
  tx: Transaction,
  actor: Actor,
  input: NewDeductionRule,
): Promise<DeductionRule> {
  await requireRegion(tx, actor, input.regionId, 'full');
  const existingRuleId = await findRegionRuleId(tx, input.regionId);
  if (existingRuleId) return updateDeductionRule(tx, actor, existingRuleId, input);

  const id = randomUUID();
  const today = await loadRegionToday(tx, input.regionId);
  const effectiveMonth = resolveEffectiveMonth('first', input.effectiveMonth, today);
  await insertRuleVersion(tx, { ...input, id, effectiveMonth });
  const rule = await loadDeductionRule(tx, actor, id, effectiveMonth);
  await auditRule(tx, actor, null, rule);
  await requestRegionSettlement(tx, rule.regionId);
  return rule;
}
