import { AUDIT_ENTRIES } from '../../records/audit';
import type { ChainedTable } from '../../records/chain';
import { SECURITY_EVENTS } from '../../records/security-events';
import { TAPS } from '../../records/taps';

export const CHAINED_TABLES: ChainedTable[] = [TAPS, SECURITY_EVENTS, AUDIT_ENTRIES];

/** SQL for each file that a chained record refers to, with the digest that the record holds. */
export const MEDIA_REFERENCES_SQL = `
  SELECT 'taps' AS record_table, id AS record_id, selfie_key AS key, selfie_sha256 AS sha256 FROM taps`;
