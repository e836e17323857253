import type { DeductionRule, DeductionRuleVersion } from '@tapak/core/api/deduction-rules';
import { idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import { regionNameSchema, type RegionSettingsQuery } from '@tapak/core/api/regions';
import { selectVersion } from '@tapak/core/rules/effective-dates';
import { REGION_TYPES } from '@tapak/core/rules/scope';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import { toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import { getActorToday, type Actor } from '../../../records/sessions';
import { REGENCY_JOIN, REGION_REFERENCE_COLUMNS } from '../region-sql';

type RuleRow = Omit<DeductionRule, keyof DeductionRuleVersion>;

const SELECT_RULES = `
  SELECT setting.id, ${REGION_REFERENCE_COLUMNS},
    array_to_json(ARRAY(
      SELECT DISTINCT ON (effective_month) json_build_object('effectiveMonth', effective_month,
        'latePctPerEvent', late_pct_per_event, 'earlyPctPerEvent', early_pct_per_event,
        'absentPctPerDay', absent_pct_per_day, 'maxPctPerMonth', max_pct_per_month)
      FROM deduction_rule_versions WHERE rule_id = setting.id
      ORDER BY effective_month DESC, sequence DESC)) AS versions
  FROM deduction_rules setting ${REGENCY_JOIN}`;

const sortKeySchema = z.tuple([z.enum(REGION_TYPES), regionNameSchema, idSchema]);

function getCurrentMonth(actor: Actor): IsoMonth {
  return getMonth(getActorToday(actor));
}

function toDeductionRule(row: RuleRow, month: IsoMonth): DeductionRule {
  return { ...row, ...selectVersion(row.versions, (version) => version.effectiveMonth <= month) };
}

export async function listDeductionRules(
  db: Queryable,
  actor: Actor,
  query: RegionSettingsQuery,
): Promise<Page<DeductionRule>> {
  const [regionType, regionName, id] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await db.query<RuleRow>(
    `${SELECT_RULES}
     WHERE ($2::uuid IS NULL OR region.id = $2) AND region.name ILIKE $3
       AND ($4::region_type IS NULL OR (region.type, lower(region.name), setting.id) > ($4, lower($5), $6))
     ORDER BY region.type, lower(region.name), setting.id LIMIT $7`,
    [
      actor.regencyId,
      query.regionId,
      toContainsPattern(query.search),
      regionType,
      regionName,
      id,
      query.limit + 1,
    ],
  );
  const rules = rows.map((row) => toDeductionRule(row, getCurrentMonth(actor)));
  return createPage(rules, query.limit, (rule) => [rule.regionType, rule.regionName, rule.id]);
}

/** The rule with the rates that are in force in `month`. */
export async function loadDeductionRule(
  db: Queryable,
  actor: Actor,
  ruleId: string,
  month: IsoMonth = getCurrentMonth(actor),
): Promise<DeductionRule> {
  const [row] = await db.query<RuleRow>(`${SELECT_RULES} WHERE setting.id = $2`, [
    actor.regencyId,
    ruleId,
  ]);
  if (!row) throw new ApiError('not_found');
  return toDeductionRule(row, month);
}

export async function findRegionRuleId(db: Queryable, regionId: string): Promise<string | null> {
  const [rule] = await db.query<{ id: string }>(
    'SELECT id FROM deduction_rules WHERE region_id = $1',
    [regionId],
  );
  return rule?.id ?? null;
}

/** Also inserts the rule itself, if this is its first version. */
export async function insertRuleVersion(
  db: Queryable,
  version: DeductionRuleVersion & Pick<DeductionRule, 'id' | 'regionId'>,
): Promise<void> {
  await db.query(
    `WITH rule AS (INSERT INTO deduction_rules (id, region_id) VALUES ($1, $2) ON CONFLICT (id) DO NOTHING)
     INSERT INTO deduction_rule_versions (rule_id, effective_month, late_pct_per_event,
       early_pct_per_event, absent_pct_per_day, max_pct_per_month)
     VALUES ($1, $3, $4, $5, $6, $7)`,
    [
      version.id,
      version.regionId,
      version.effectiveMonth,
      version.latePctPerEvent,
      version.earlyPctPerEvent,
      version.absentPctPerDay,
      version.maxPctPerMonth,
    ],
  );
}
