import { createPostingRows, getPostingPlan } from '@tapak/core/rules/posting-periods';
import { applyPostingChange } from '@tapak/core/rules/posting-terms';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../context';
import { loadPostingHistories, upsertPostings } from './queries';

/**
 * Changes the position of many active users at once, and keeps their planned changes and last days.
 * A position decides no day, so nothing is settled. The caller holds the regency's lock and audits.
 */
export async function changePositions(
  tx: Transaction,
  changes: { userId: string; position: string }[],
): Promise<void> {
  const positionsByUserId = new Map(changes.map(({ userId, position }) => [userId, position]));
  const histories = await loadPostingHistories(tx, [...positionsByUserId.keys()]);
  const postings = histories.flatMap((history) => {
    const plan = getPostingPlan(history);
    if (plan.serviceEnd && plan.serviceEnd.accessEndsAt <= history.now) return [];
    const change = { position: positionsByUserId.get(history.current.userId) };
    const stages = applyPostingChange(plan.stages, { date: history.today, change });
    return createPostingRows(history, { ...plan, stages }, randomUUID);
  });
  await upsertPostings(tx, postings);
}
