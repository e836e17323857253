import type { AuditEntry, AuditQuery } from '@tapak/core/api/audit';
import type { Page } from '@tapak/core/api/paging';
import { getDayEnd, getDayStart } from '@tapak/core/time';
import { z } from 'zod';
import { toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import type { Actor } from '../../../records/sessions';

type AuditRow = Omit<AuditEntry, 'names'>;

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function listReferencedIds({ before, after }: AuditRow): string[] {
  return JSON.stringify([before, after]).match(UUID_PATTERN) ?? [];
}

/** Village names repeat, so each is followed by its sub-district's. */
async function loadNames(
  db: Queryable,
  regencyId: string,
  ids: string[],
): Promise<Map<string, string>> {
  const rows = await db.query<{ id: string; name: string }>(
    `SELECT r.id, r.name || coalesce(' (' || parent.name || ')', '') AS name
     FROM regions r LEFT JOIN regions parent ON parent.id = r.parent_id AND r.type = 'village'
     WHERE r.id = ANY($2) AND r.regency_id = $1
     UNION ALL
     SELECT id, full_name FROM users WHERE id = ANY($2) AND regency_id = $1
     UNION ALL
     SELECT s.id, s.name FROM schedules s JOIN regions v ON v.id = s.village_id
     WHERE s.id = ANY($2) AND v.regency_id = $1`,
    [regencyId, [...new Set(ids)]],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

function attachNames(row: AuditRow, namesById: Map<string, string>): AuditEntry {
  const names: Record<string, string> = {};
  for (const id of listReferencedIds(row)) {
    const name = namesById.get(id);
    if (name) names[id] = name;
  }
  return { ...row, names };
}

/** The newest first. */
export async function listAuditEntries(
  db: Queryable,
  actor: Actor,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await db.query<AuditRow & { sequence: number }>(
    `SELECT e.id, e.sequence, e.at, e.actor_id, actor.full_name AS actor_name, e.action,
       e.entity_type, e.entity_id, e.entity_name, e.before, e.after
     FROM audit_entries e LEFT JOIN users actor ON actor.id = e.actor_id
     WHERE e.regency_id = $1
       AND ($2::bigint IS NULL OR e.sequence < $2)
       AND ($3::text IS NULL OR e.entity_type = $3)
       AND ($4::uuid IS NULL OR e.entity_id = $4)
       AND ($5::text IS NULL OR e.action = $5)
       AND ($6::uuid IS NULL OR e.actor_id = $6)
       AND ($7::timestamptz IS NULL OR e.at >= $7)
       AND ($8::timestamptz IS NULL OR e.at < $8)
       AND ($9::text IS NULL OR e.entity_name ILIKE $9 OR actor.full_name ILIKE $9
         OR (e.action = 'import' AND e.after->>'createdNames' ILIKE $9))
     ORDER BY e.sequence DESC LIMIT $10`,
    [
      actor.regencyId,
      decodeCursor(query.cursor, z.int()),
      query.entityType,
      query.entityId,
      query.action,
      query.actorId,
      query.startDate && new Date(getDayStart(query.startDate, actor.timezone)),
      query.endDate && new Date(getDayEnd(query.endDate, actor.timezone)),
      query.search ? toContainsPattern(query.search) : null,
      query.limit + 1,
    ],
  );
  const { items, next } = createPage(rows, query.limit, (row) => row.sequence);
  const namesById = await loadNames(db, actor.regencyId, items.flatMap(listReferencedIds));
  return {
    items: items.map(({ sequence, ...row }) => attachNames(row, namesById)),
    next,
  };
}
