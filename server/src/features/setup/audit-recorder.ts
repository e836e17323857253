import type { AuditAction, AuditEntityType } from '@tapak/core/api/audit';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../context';
import { recordAudit } from '../../records/audit';
import type { Actor } from '../../records/sessions';

interface AuditedSetting<Setting> {
  entityType: AuditEntityType;
  getName(setting: Setting): string;
  /** The values that the Administrator reads, with names in place of ids. */
  getFields(setting: Setting): object;
}

/** `action` defaults to `create` where `before` is null, and to `update` otherwise. */
type AuditRecorder<Setting> = (
  tx: Transaction,
  actor: Actor,
  before: Setting | null,
  after: Setting,
  action?: AuditAction,
) => Promise<void>;

/** The returned function writes no entry for a save that changed nothing. */
export function createAuditRecorder<Setting extends { id: string }>({
  entityType,
  getName,
  getFields,
}: AuditedSetting<Setting>): AuditRecorder<Setting> {
  return async (tx, actor, before, after, action = before ? 'update' : 'create') => {
    const change = { before: before && getFields(before), after: getFields(after) };
    if (isDeepStrictEqual(change.before, change.after)) return;
    await recordAudit(tx, actor, {
      ...change,
      action,
      entityType,
      entityId: after.id,
      entityName: getName(after),
    });
  };
}
