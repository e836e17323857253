import { sumMonth, type DeductionRates } from '@tapak/core/rules/recap';
import {
  findDeductionRates,
  findRecapVillage,
  getPersonToday,
} from '@tapak/core/rules/resolve-facts';
import { getMonth, type Instant, type IsoMonth } from '@tapak/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../context';
import type { LoadedPerson, RecapState } from './load-facts';
import {
  listFinalVillageIds,
  loadMonthDays,
  refreshVillageTotals,
  upsertRecaps,
  type MonthDays,
  type RecapRow,
} from './recap-queries';

/** The inputs of one person's recap other than its days, beside what is stored. */
interface RecapPlan {
  userId: string;
  villageId: string | null;
  rates: DeductionRates | null;
  hasMonthEnded: boolean;
  stored: RecapState | undefined;
}

function planRecap(person: LoadedPerson, month: IsoMonth, now: Instant): RecapPlan | null {
  const today = getPersonToday(person, now);
  const stored = person.recaps.find((recap) => recap.month === month);
  if (month > getMonth(today) || stored?.isFinal) return null;

  const village = findRecapVillage(person, month, today);
  return {
    userId: person.userId,
    villageId: village?.id ?? null,
    rates: village && findDeductionRates(village, month),
    hasMonthEnded: month < getMonth(today),
    stored,
  };
}

function isOutdated({ stored, villageId, rates, hasMonthEnded }: RecapPlan): boolean {
  if (!stored) return villageId !== null;
  return (
    stored.villageId !== villageId ||
    !isDeepStrictEqual(stored.rates, rates) ||
    (hasMonthEnded && stored.version === 0)
  );
}

/**
 * A backdated last day can assign an ended month to a village that has finalised it. Such a recap
 * keeps its stored village and rates until that month is reopened.
 */
async function excludeFinalVillages(
  tx: Transaction,
  plans: RecapPlan[],
  month: IsoMonth,
): Promise<RecapPlan[]> {
  const newVillageIds = plans
    .filter((plan) => plan.hasMonthEnded && plan.villageId !== plan.stored?.villageId)
    .flatMap((plan) => plan.villageId ?? []);
  if (newVillageIds.length === 0) return plans;

  const finalVillageIds = await listFinalVillageIds(tx, newVillageIds, month);
  return plans.map((plan) =>
    plan.villageId && finalVillageIds.includes(plan.villageId)
      ? { ...plan, villageId: plan.stored?.villageId ?? null, rates: plan.stored?.rates ?? null }
      : plan,
  );
}

function createRecapRow(plan: RecapPlan, days: MonthDays): RecapRow {
  return {
    userId: plan.userId,
    villageId: plan.villageId,
    rates: plan.rates,
    throughDate: days.throughDate,
    isComplete: plan.hasMonthEnded && !days.hasOpenDay,
    ...sumMonth(days.closedGroups, plan.rates),
  };
}

/** Sums `month` again for `requiredUserIds`, and for everyone whose village or rates have changed. */
export async function storeRecaps(
  tx: Transaction,
  people: LoadedPerson[],
  month: IsoMonth,
  requiredUserIds: Set<string>,
  now: Instant,
): Promise<void> {
  const outdatedPlans = people
    .flatMap((person) => planRecap(person, month, now) ?? [])
    .filter((plan) => requiredUserIds.has(plan.userId) || isOutdated(plan));
  if (outdatedPlans.length === 0) return;

  const plans = await excludeFinalVillages(tx, outdatedPlans, month);
  const plansByUserId = new Map(plans.map((plan) => [plan.userId, plan]));
  const monthDays = await loadMonthDays(tx, [...plansByUserId.keys()], month);
  const rows = monthDays.flatMap((days) => {
    const plan = plansByUserId.get(days.userId);
    return plan ? createRecapRow(plan, days) : [];
  });
  await upsertRecaps(tx, month, rows);

  const villageIds = plans.flatMap((plan) =>
    [plan.villageId ?? [], plan.stored?.villageId ?? []].flat(),
  );
  await refreshVillageTotals(tx, month, [...new Set(villageIds)]);
}
