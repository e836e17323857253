import type { AuditAction, AuditEntityType } from '@tapak/core/api/audit';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../context';
import { appendRecord, defineChainedTable } from './chain';

export const AUDIT_ENTRIES = defineChainedTable({
  name: 'audit_entries',
  columns: [
    'id',
    'regency_id',
    'actor_id',
    'action',
    'entity_type',
    'entity_id',
    'entity_name',
    'before',
    'after',
    'at',
  ],
});

export interface AuditChange {
  action: AuditAction;
  entityType: AuditEntityType;
  /** Null for a change to many records, which `before` and `after` then list. */
  entityId: string | null;
  /** What the Administrator reads, such as a village's or a person's name. */
  entityName: string;
  before: object | null;
  after: object | null;
}

/** `actor.id` is null for an operator command. Never pass a password or its hash in `change`. */
export async function recordAudit(
  tx: Transaction,
  actor: { id: string | null; regencyId: string },
  change: AuditChange,
): Promise<void> {
  await appendRecord(tx, actor.regencyId, AUDIT_ENTRIES, {
    id: randomUUID(),
    regency_id: actor.regencyId,
    actor_id: actor.id,
    action: change.action,
    entity_type: change.entityType,
    entity_id: change.entityId,
    entity_name: change.entityName,
    before: change.before && JSON.stringify(change.before),
    after: change.after && JSON.stringify(change.after),
    at: tx.now(),
  });
}
