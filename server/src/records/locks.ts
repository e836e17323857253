import type { Transaction } from '../context';
import { prepareStatement } from '../db/database';
import { toOpaqueIdsSql } from '../db/sql-fragments';

// A village's lock is its row in chain_heads, held until the transaction ends. Take it before
// reading what a write depends on. Rows are locked in id order, which prevents most deadlocks;
// the transaction is retried after any other.

export async function lockVillages(tx: Transaction, villageIds: string[]): Promise<void> {
  await tx.query(
    prepareStatement(`SELECT FROM chain_heads WHERE region_id = ANY(${toOpaqueIdsSql('$1')})
      ORDER BY region_id FOR NO KEY UPDATE`),
    [villageIds],
  );
}

/** Locks every village in which one of the users has or had a posting. */
export async function lockUserVillages(tx: Transaction, userIds: string[]): Promise<void> {
  await tx.query(
    prepareStatement(`SELECT FROM chain_heads
        WHERE region_id = ANY(ARRAY(
          SELECT village_id FROM postings WHERE user_id = ANY(${toOpaqueIdsSql('$1')})))
        ORDER BY region_id FOR NO KEY UPDATE`),
    [userIds],
  );
}

/** Serializes a regency's audited changes. Take it first, before any village's lock. */
export async function lockRegency(tx: Transaction, regencyId: string): Promise<void> {
  await tx.query('SELECT FROM chain_heads WHERE region_id = $1 FOR NO KEY UPDATE', [regencyId]);
}
