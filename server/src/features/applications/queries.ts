import type { Application, Attachment, TimelineEntry } from '@tapak/core/api/applications';
import type { ApplicationState } from '@tapak/core/rules/application-state';
import { prepareStatement, type Queryable } from '../../db/database';

export interface StoredApplication extends Application, ApplicationState {
  sequence: number;
  /** The number of its events. */
  version: number;
  regencyId: string;
  subdistrictId: string;
  /** Where the applicant works now; `villageId` if they have no village any more. */
  applicantVillageId: string;
}

export const IS_PENDING_SQL = `a.status IN ('pending_secretary', 'pending_head')`;

const SELECT_APPLICATIONS = `
  SELECT a.id, a.sequence, a.kind, a.user_id, a.village_id, a.type, a.part, a.start_date, a.end_date,
    a.resumes_on, a.reason, a.attachment_keys, a.status, a.created_at,
    CASE a.kind WHEN 'correction' THEN a.start_date END AS date,
    u.full_name AS applicant_name, posting.position AS applicant_position,
    coalesce(posting.village_id, a.village_id) AS applicant_village_id,
    village.name AS village_name, subdistrict.name AS subdistrict_name,
    village.subdistrict_id, village.regency_id, village.timezone,
    coalesce(latest.version, 0) AS version, (latest.action = 'blocked') IS TRUE AS blocked,
    EXISTS (SELECT FROM application_events WHERE application_id = a.id AND action = 'approved')
      AS has_first_approval
  FROM applications a
  JOIN users u ON u.id = a.user_id
  JOIN postings_at($1) posting ON posting.user_id = a.user_id
  JOIN zoned_regions village ON village.id = a.village_id
  JOIN regions subdistrict ON subdistrict.id = village.parent_id
  LEFT JOIN LATERAL (
    SELECT version, action FROM application_events
    WHERE application_id = a.id ORDER BY version DESC LIMIT 1
  ) latest ON true`;

/** `clauses` is SQL from this codebase. Its placeholders for `values` start at `$2`. */
export function selectApplications(
  db: Queryable,
  now: Date,
  clauses: string,
  values: unknown[],
): Promise<StoredApplication[]> {
  return db.query<StoredApplication>(prepareStatement(`${SELECT_APPLICATIONS} ${clauses}`), [
    now,
    ...values,
  ]);
}

export async function findApplication(
  db: Queryable,
  id: string,
  now: Date,
): Promise<StoredApplication | null> {
  const [application] = await selectApplications(db, now, 'WHERE a.id = $2', [id]);
  return application ?? null;
}

export async function findIdByClientId(
  db: Queryable,
  userId: string,
  clientId: string | undefined,
): Promise<string | null> {
  const [application] = await db.query<{ id: string }>(
    'SELECT id FROM applications WHERE user_id = $1 AND client_id = $2',
    [userId, clientId],
  );
  return application?.id ?? null;
}

export function listTimeline(db: Queryable, applicationId: string): Promise<TimelineEntry[]> {
  return db.query<TimelineEntry>(
    `SELECT e.id, e.action, e.actor_id, actor.full_name AS actor_name, e.tier, e.acting, e.note,
       e.comment, e.status, village.name AS village_name, e.resumes_on, e.at
     FROM application_events e
     JOIN regions village ON village.id = e.village_id
     LEFT JOIN users actor ON actor.id = e.actor_id
     WHERE e.application_id = $1 ORDER BY e.version`,
    [applicationId],
  );
}

export function listAttachments(db: Queryable, keys: string[]): Promise<Attachment[]> {
  return db.query<Attachment>(
    `SELECT key, file_name, content_type, byte_count FROM media
     WHERE key = ANY($1) ORDER BY array_position($1, key)`,
    [keys],
  );
}
