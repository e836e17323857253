import type { User } from '@tapak/core/api/auth';
import { getPostingPlan } from '@tapak/core/rules/posting-periods';
import {
  applyPostingChange,
  getTermsOn,
  hasSameRegion,
  hasSameTerms,
  schedulePostingChange,
  type DatedChange,
  type PostingChange,
} from '@tapak/core/rules/posting-terms';
import { resolveTapDays } from '@tapak/core/rules/resolve-facts';
import { selectCurrentDay } from '@tapak/core/rules/tap';
import { getLaterDate, type IsoDate } from '@tapak/core/time';
import { ApiError, createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertDateNotPast } from '../../../input-checks';
import { lockUserVillages } from '../../../records/locks';
import type { Actor } from '../../../records/sessions';
import { loadFacts } from '../../../records/settlement/load-facts';
import { getOpenRange } from '../../../records/settlement/settle';
import { auditUserChange, listStagesAfter } from '../audit/user-changes';
import { assertPostingRegion } from './guards';
import { loadPostingHistory } from './queries';
import { storePostingPlan } from './store-postings';

async function applyDatedChange(
  tx: Transaction,
  actor: Actor,
  user: User,
  datedChange: DatedChange,
): Promise<void> {
  const history = await loadPostingHistory(tx, user.id);
  // Midnight can pass between dating a change and applying it.
  const date = getLaterDate(datedChange.date, history.today);
  const { stages: oldStages, serviceEnd } = getPostingPlan(history);
  const stages = applyPostingChange(oldStages, { ...datedChange, date });
  const oldTerms = getTermsOn(oldStages, date);
  const terms = getTermsOn(stages, date);
  if (hasSameTerms(terms, oldTerms)) return;

  if (!user.active) throw new ApiError('account_inactive');
  if (serviceEnd && date > serviceEnd.lastDay) {
    throw createFieldError('effectiveFrom', 'after_last_day');
  }
  await assertPostingRegion(tx, actor, terms);
  await storePostingPlan(tx, user, history, { stages, serviceEnd });
  await auditUserChange(tx, actor, user, {
    action: hasSameRegion(terms, oldTerms) ? 'update' : 'transfer',
    before: { ...oldTerms, plannedPostings: listStagesAfter(oldStages, date) },
    after: { ...terms, effectiveFrom: date, plannedPostings: listStagesAfter(stages, date) },
  });
}

/** Locks the user's villages, so that no tap can be stored between this check and the change. */
async function hasTappedInCurrentDay(tx: Transaction, userId: string): Promise<boolean> {
  await lockUserVillages(tx, [userId]);
  const [person] = await loadFacts(tx, [userId], getOpenRange(tx.now()));
  const now = tx.now().getTime();
  return person !== undefined && selectCurrentDay(resolveTapDays(person, now), now).inTap !== null;
}

/** Without `effectiveFrom`, `schedulePostingChange` dates each part of `change`. */
export async function changePosting(
  tx: Transaction,
  actor: Actor,
  user: User,
  change: PostingChange,
  effectiveFrom?: IsoDate | null,
): Promise<void> {
  const { current, today } = await loadPostingHistory(tx, user.id);
  if (effectiveFrom) assertDateNotPast('effectiveFrom', effectiveFrom, today);
  const hasTappedIn = await hasTappedInCurrentDay(tx, user.id);
  const datedChanges = effectiveFrom
    ? [{ date: effectiveFrom, change }]
    : schedulePostingChange(current.terms, change, { today, hasTappedIn });
  for (const datedChange of datedChanges) await applyDatedChange(tx, actor, user, datedChange);
}

/** Withdraws every change that has not taken effect. A planned last day stays. */
export async function withdrawPlannedPostings(
  tx: Transaction,
  actor: Actor,
  user: User,
): Promise<void> {
  const history = await loadPostingHistory(tx, user.id);
  if (history.planned.length === 0) return;

  const { stages, serviceEnd } = getPostingPlan(history);
  await storePostingPlan(tx, user, history, { stages: stages.slice(0, 1), serviceEnd });
  await auditUserChange(tx, actor, user, {
    action: 'update',
    before: { plannedPostings: listStagesAfter(stages, history.today) },
    after: { plannedPostings: [] },
  });
}
