import type { User } from '@tapak/core/api/auth';
import type { DateRange } from '@tapak/core/rules/facts';
import {
  createReactivationRows,
  createServiceEnd,
  getPostingPlan,
  type PostingHistory,
} from '@tapak/core/rules/posting-periods';
import { mergeTerms, type PostingChange } from '@tapak/core/rules/posting-terms';
import {
  getEarlierDate,
  getLaterDate,
  getLastDate,
  type IsoDate,
  type IsoMonth,
} from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { endUserSessions, type Actor } from '../../../records/sessions';
import { getOpenRange } from '../../../records/settlement/settle';
import { auditUserChange, listStagesAfter } from '../audit/user-changes';
import { changePosting } from './changes';
import { assertPostingRegion } from './guards';
import { listUserFinalMonths, loadPostingHistory } from './queries';
import { storePostingPlan, storePostings } from './store-postings';

/** The days from `date` to tomorrow that `history` covers, and at least the open ones. */
function getAffectedRange(history: PostingHistory, date: IsoDate): DateRange {
  const openRange = getOpenRange(new Date(history.now));
  const startDate = getLaterDate(date, history.current.enteredOn);
  return { ...openRange, startDate: getEarlierDate(startDate, openRange.startDate) };
}

/**
 * Sets or corrects the user's last day. Returns the months that it would have changed, had their
 * reports not been final: those must not keep an account from being closed.
 */
export async function deactivateUser(
  tx: Transaction,
  actor: Actor,
  user: User,
  requestedLastDay?: IsoDate | null,
): Promise<IsoMonth[]> {
  if (!user.active && !requestedLastDay) return [];
  const history = await loadPostingHistory(tx, user.id);
  const lastDay = requestedLastDay ?? history.today;
  const remainsActive = lastDay > history.today;
  if (remainsActive && !user.active) throw new ApiError('account_inactive');

  const { stages, serviceEnd: oldEnd } = getPostingPlan(history);
  const lastUnchangedDate = getEarlierDate(lastDay, oldEnd?.lastDay ?? lastDay);
  const range = getAffectedRange(history, lastUnchangedDate);
  const serviceEnd = createServiceEnd(history, lastDay);
  await storePostingPlan(tx, user, history, { stages, serviceEnd }, range);
  if (!remainsActive) await endUserSessions(tx, user.id);

  const plannedPostings = listStagesAfter(stages, history.today);
  await auditUserChange(tx, actor, user, {
    action: 'deactivate',
    before: { active: user.active, lastDay: oldEnd?.lastDay ?? null, plannedPostings },
    after: {
      active: remainsActive,
      lastDay,
      plannedPostings: plannedPostings.filter((posting) => posting.effectiveFrom <= lastDay),
    },
  });
  const finalMonths = await listUserFinalMonths(tx, user.id);
  return finalMonths.filter((month) => getLastDate(month) > lastUnchangedDate);
}

async function cancelLastDay(tx: Transaction, actor: Actor, user: User): Promise<void> {
  const history = await loadPostingHistory(tx, user.id);
  const { stages, serviceEnd } = getPostingPlan(history);
  if (!serviceEnd) return;

  await storePostingPlan(tx, user, history, { stages, serviceEnd: null });
  await auditUserChange(tx, actor, user, {
    action: 'reactivate',
    before: { lastDay: serviceEnd.lastDay },
    after: { lastDay: null },
  });
}

/**
 * Restores access with the last posting, altered by `change`. For an account that is still active,
 * it cancels the last day.
 */
export async function reactivateUser(
  tx: Transaction,
  actor: Actor,
  user: User,
  change: PostingChange,
): Promise<void> {
  if (user.active) {
    await cancelLastDay(tx, actor, user);
    return changePosting(tx, actor, user, change);
  }

  const history = await loadPostingHistory(tx, user.id);
  const { terms: oldTerms, serviceEnd } = history.current;
  const terms = mergeTerms(oldTerms, change);
  await assertPostingRegion(tx, actor, terms);
  await storePostings(tx, user, createReactivationRows(history, terms, randomUUID()));
  // Sessions from before a last day that was set in advance may still be stored.
  await endUserSessions(tx, user.id);
  await auditUserChange(tx, actor, user, {
    action: 'reactivate',
    before: { ...oldTerms, active: false, lastDay: serviceEnd?.lastDay },
    after: { ...terms, active: true, lastDay: null },
  });
}
