import type { User } from '@tapak/core/api/auth';
import type { DateRange } from '@tapak/core/rules/facts';
import {
  createPostingRows,
  type Posting,
  type PostingHistory,
  type PostingPlan,
} from '@tapak/core/rules/posting-periods';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../context';
import { lockVillages } from '../../../records/locks';
import { settleUsers } from '../../../records/settlement/settle';
import { rerouteApplications } from '../../applications/reroute';
import { assertAdminRemains, enforceSingleHolder } from './guards';
import { upsertPostings } from './queries';

/**
 * Stores an existing account's postings, settles the user's days over `range` (by default the open
 * ones) and moves the waiting applications. The caller holds the regency's lock.
 */
export async function storePostings(
  tx: Transaction,
  user: User,
  postings: Posting[],
  range?: DateRange,
): Promise<void> {
  const villageIds = [...new Set(postings.flatMap(({ terms }) => terms.villageId ?? []))];
  await lockVillages(tx, villageIds);
  await enforceSingleHolder(tx, user.id, () => upsertPostings(tx, postings));
  if (postings.some(({ terms }) => terms.role === 'admin')) {
    await assertAdminRemains(tx, user.regencyId);
  }
  await settleUsers(tx, [user.id], range);
  await rerouteApplications(tx, villageIds);
}

export function storePostingPlan(
  tx: Transaction,
  user: User,
  history: PostingHistory,
  plan: PostingPlan,
  range?: DateRange,
): Promise<void> {
  return storePostings(tx, user, createPostingRows(history, plan, randomUUID), range);
}
