import type { AuditEntry } from '@tapak/core/api/audit';
import { AUDIT_FORMATTERS, type AuditField, type AuditTextContext } from './auditFields';

type Snapshot = AuditEntry['before'];

/** A text is null where the field had no value. The two are equal for a field given as context. */
export interface FieldChange {
  field: string;
  label: string;
  before: string | null;
  after: string | null;
}

interface RecordChange {
  title: string;
  changes: FieldChange[];
}

const KNOWN_FIELDS = Object.keys(AUDIT_FORMATTERS);
const UNLISTED_FIELDS = ['id', 'userId', 'records', 'createdNames'];
const TITLE_FIELDS: AuditField[] = ['fullName', 'name', 'villageId'];

function isAuditField(field: string): field is AuditField {
  return Object.hasOwn(AUDIT_FORMATTERS, field);
}

function formatField(snapshot: Snapshot, field: string, context: AuditTextContext): string | null {
  const value = snapshot?.[field] ?? null;
  if (value === null) {
    const followsDefault = field === 'scheduleId' && snapshot?.villageId && field in snapshot;
    return followsDefault ? context.t('posting.defaultSchedule') : null;
  }
  const formatValue = isAuditField(field) ? AUDIT_FORMATTERS[field] : undefined;
  return formatValue ? formatValue(value as never, context) || null : JSON.stringify(value);
}

/** A field that only a newer server knows is listed as stored: an audit trail hides no change. */
function listFields(before: Snapshot, after: Snapshot, context: AuditTextContext): FieldChange[] {
  const storedFields = Object.keys({ ...before, ...after });
  return [...new Set([...KNOWN_FIELDS, ...storedFields])]
    .filter((field) => storedFields.includes(field) && !UNLISTED_FIELDS.includes(field))
    .map((field) => ({
      field,
      label: isAuditField(field) ? context.t(`fields.${field}`) : field,
      before: formatField(before, field, context),
      after: formatField(after, field, context),
    }));
}

function isChanged({ before, after }: FieldChange): boolean {
  return before !== after;
}

/** The fields that differ. A withdrawal also lists the others, which say what was withdrawn. */
export function listFieldChanges(entry: AuditEntry, context: AuditTextContext): FieldChange[] {
  return listFields(entry.before, entry.after, context).filter(
    (change) => isChanged(change) || (entry.action === 'withdraw' && change.after !== null),
  );
}

/** An import lists the records that it changed, in the same order in `before` and `after`. */
export function getImportedRecords(snapshot: Snapshot): Snapshot[] {
  return Array.isArray(snapshot?.records) ? snapshot.records : [];
}

/** The names of the records that an import added. */
export function getCreatedNames({ after }: AuditEntry): string[] {
  return Array.isArray(after?.createdNames) ? after.createdNames : [];
}

/** The changes to the first `maxCount` records of an import. */
export function listRecordChanges(
  entry: AuditEntry,
  context: AuditTextContext,
  maxCount: number,
): RecordChange[] {
  const oldRecords = getImportedRecords(entry.before);
  return getImportedRecords(entry.after)
    .slice(0, maxCount)
    .map((record, index) => {
      const titles = TITLE_FIELDS.map((field) => formatField(record, field, context));
      return {
        title: [...titles, context.names[String(record?.userId ?? record?.id)]].find(Boolean) ?? '',
        changes: listFields(oldRecords[index] ?? null, record, context).filter(isChanged),
      };
    });
}
