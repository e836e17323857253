import {
  DEVICE_FLAGS,
  type PinProposal,
  type PinProposalRequest,
} from '@tapak/core/api/onboarding';
import type { Page, PageQuery } from '@tapak/core/api/paging';
import { z } from 'zod';
import type { Transaction } from '../../../context';
import { queryOne, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';

const PROPOSAL_COLUMNS = `p.id, p.village_id, v.name AS village_name, s.name AS subdistrict_name,
  p.proposer_id, u.full_name AS proposer_name, p.lat, p.lng, p.accuracy_m, p.flags, p.status,
  p.comment, p.created_at,
  (SELECT json_build_object('lat', lat, 'lng', lng, 'radiusM', radius_m, 'startsOn', starts_on)
    FROM offices WHERE village_id = p.village_id) AS office`;
const PROPOSAL_JOINS = `JOIN regions v ON v.id = p.village_id
  JOIN regions s ON s.id = v.parent_id
  JOIN users u ON u.id = p.proposer_id`;

/** Supersedes the village's pending proposal, if it has one. */
export async function insertProposal(
  tx: Transaction,
  villageId: string,
  proposerId: string,
  request: PinProposalRequest,
): Promise<PinProposal> {
  await tx.query(
    `UPDATE pin_proposals SET status = 'superseded' WHERE village_id = $1 AND status = 'pending'`,
    [villageId],
  );
  const flags = DEVICE_FLAGS.filter((flag) => request[flag]);
  return queryOne(
    tx,
    `WITH p AS (
       INSERT INTO pin_proposals (village_id, proposer_id, lat, lng, accuracy_m, flags, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *)
     SELECT ${PROPOSAL_COLUMNS} FROM p ${PROPOSAL_JOINS}`,
    [villageId, proposerId, request.lat, request.lng, request.accuracyM, flags, tx.now()],
  );
}

export async function findLatestProposal(
  db: Queryable,
  villageId: string | null,
): Promise<PinProposal | null> {
  const [proposal] = await db.query<PinProposal>(
    `SELECT ${PROPOSAL_COLUMNS} FROM pin_proposals p ${PROPOSAL_JOINS}
     WHERE p.village_id = $1 ORDER BY p.sequence DESC LIMIT 1`,
    [villageId],
  );
  return proposal ?? null;
}

/** Oldest first. */
export async function listPendingProposals(
  db: Queryable,
  regencyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PinProposal>> {
  const rows = await db.query<PinProposal & { sequence: number }>(
    `SELECT ${PROPOSAL_COLUMNS}, p.sequence FROM pin_proposals p ${PROPOSAL_JOINS}
     WHERE v.regency_id = $1 AND p.status = 'pending' AND p.sequence > $2
     ORDER BY p.sequence LIMIT $3`,
    [regencyId, decodeCursor(cursor, z.int()) ?? 0, limit + 1],
  );
  const { items, next } = createPage(rows, limit, (row) => row.sequence);
  return { items: items.map(({ sequence, ...proposal }) => proposal), next };
}

export function findProposals(
  db: Queryable,
  regencyId: string,
  proposalIds: string[],
): Promise<PinProposal[]> {
  return db.query(
    `SELECT ${PROPOSAL_COLUMNS} FROM pin_proposals p ${PROPOSAL_JOINS}
     WHERE v.regency_id = $1 AND p.id = ANY($2) ORDER BY v.name`,
    [regencyId, proposalIds],
  );
}

/** Returns how many of the proposals were still pending. */
export async function closeProposals(
  tx: Transaction,
  proposalIds: string[],
  status: 'approved' | 'rejected',
  comment: string | null,
): Promise<number> {
  const rows = await tx.query(
    `UPDATE pin_proposals SET status = $2, comment = $3
     WHERE id = ANY($1) AND status = 'pending' RETURNING id`,
    [proposalIds, status, comment],
  );
  return rows.length;
}

export async function listAllowedMockApps(db: Queryable, regencyId: string): Promise<string[]> {
  const { allowedMockApps } = await queryOne<{ allowedMockApps: string[] }>(
    db,
    'SELECT allowed_mock_apps FROM regency_settings WHERE regency_id = $1',
    [regencyId],
  );
  return allowedMockApps;
}
