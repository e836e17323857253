import { fieldLabels } from '@tapak/mobile/src/features/people/strings/fieldLabels';

type Snapshot = Record<string, unknown> | null;

/** These identify or group records, and the audit trail does not list them as changes. */
const STRUCTURAL_FIELDS = ['id', 'userId', 'records'];

/** The fields of an audit snapshot, and of its `records`, that the app would show by raw name. */
export function listUnlabelledFields(snapshot: Snapshot): string[] {
  const records: Snapshot[] = Array.isArray(snapshot?.records) ? snapshot.records : [];
  return [snapshot, ...records]
    .flatMap((fields) => Object.keys(fields ?? {}))
    .filter((field) => !(field in fieldLabels.en) && !STRUCTURAL_FIELDS.includes(field));
}
