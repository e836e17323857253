/**
 * A lateral subquery named `label`, with the fields of the API's `PersonLabel`. The position is
 * that of the person's latest posting in the village that had begun by `instant`.
 * Each argument is a SQL expression written in this codebase.
 */
export function createPersonLabelSql(userId: string, villageId: string, instant: string): string {
  return `LATERAL (
    SELECT person.id AS user_id, person.full_name, posting.position, village.id AS village_id,
      village.name AS village_name, subdistrict.name AS subdistrict_name
    FROM users person
    JOIN postings posting ON posting.user_id = person.id
    JOIN regions village ON village.id = posting.village_id
    JOIN regions subdistrict ON subdistrict.id = village.parent_id
    WHERE person.id = ${userId} AND village.id = ${villageId}
    ORDER BY posting.starts_at <= ${instant} DESC, posting.starts_at DESC, posting.replaced_at DESC
    LIMIT 1
  ) label`;
}
