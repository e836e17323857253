import type { Transaction } from '../../context';
import { lockVillages } from '../../records/locks';

/** Call it after a change of postings or acting terms in these villages. */
export async function rerouteApplications(tx: Transaction, villageIds: string[]): Promise<void> {
  await lockVillages(tx, villageIds);
}
