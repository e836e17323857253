import type { Queryable } from '../../db/database';

/** The applications whose mutable columns differ from their latest chained event, or have none. */
export async function findInconsistentApplicationIds(db: Queryable): Promise<string[]> {
  const applications = await db.query<{ id: string }>(
    `SELECT a.id FROM applications a
     WHERE (a.status, a.village_id, a.resumes_on) IS DISTINCT FROM (
       SELECT (status, village_id, resumes_on) FROM application_events
       WHERE application_id = a.id ORDER BY version DESC LIMIT 1)
     ORDER BY a.sequence`,
  );
  return applications.map((application) => application.id);
}
