import type { Queryable } from '../../db/database';
import { defineChainedTable } from '../../records/chain';

/** `attachment_sha256s[n]` is the digest of the media row `attachment_keys[n]`. */
export const APPLICATIONS = defineChainedTable({
  name: 'applications',
  columns: [
    'id',
    'kind',
    'user_id',
    'client_id',
    'type',
    'part',
    'start_date',
    'end_date',
    'reason',
    'attachment_keys',
    'attachment_sha256s',
    'created_at',
  ],
  mutableColumns: ['village_id', 'status'],
});

export const APPLICATION_EVENTS = defineChainedTable({
  name: 'application_events',
  columns: [
    'id',
    'application_id',
    'version',
    'action',
    'actor_id',
    'tier',
    'acting',
    'note',
    'comment',
    'status',
    'village_id',
    'resumes_on',
    'at',
  ],
});

interface InconsistentApplication {
  id: string;
  villageId: string;
  /** The columns of `applications` that differ from the latest event. */
  columns: ('status' | 'village_id' | 'resumes_on')[];
}

/** The applications whose mutable columns differ from their latest chained event, or have none. */
export function findInconsistentApplications(db: Queryable): Promise<InconsistentApplication[]> {
  return db.query<InconsistentApplication>(
    `SELECT id, village_id, columns FROM (
       SELECT a.id, a.sequence, coalesce(e.village_id, a.village_id) AS village_id, array_remove(ARRAY[
         CASE WHEN a.status IS DISTINCT FROM e.status THEN 'status' END,
         CASE WHEN a.village_id IS DISTINCT FROM e.village_id THEN 'village_id' END,
         CASE WHEN a.resumes_on IS DISTINCT FROM e.resumes_on THEN 'resumes_on' END], NULL) AS columns
       FROM applications a LEFT JOIN LATERAL (
         SELECT * FROM application_events WHERE application_id = a.id ORDER BY version DESC LIMIT 1
       ) e ON true
     ) compared WHERE columns <> '{}' ORDER BY sequence`,
  );
}
