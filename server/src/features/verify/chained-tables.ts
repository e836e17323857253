import { AUDIT_ENTRIES } from '../../records/audit';
import type { ChainedTable } from '../../records/chain';
import { SECURITY_EVENTS } from '../../records/security-events';
import { TAPS } from '../../records/taps';
import { APPLICATION_EVENTS, APPLICATIONS } from '../applications/chained-tables';
import { FINAL_REPORTS, REPORT_REOPENINGS } from '../reports/chained-tables';
import { SECURITY_EVENT_REVIEWS, TAP_REVIEWS } from '../review/chained-tables';

export const CHAINED_TABLES: ChainedTable[] = [
  TAPS,
  SECURITY_EVENTS,
  APPLICATIONS,
  APPLICATION_EVENTS,
  TAP_REVIEWS,
  SECURITY_EVENT_REVIEWS,
  FINAL_REPORTS,
  REPORT_REOPENINGS,
  AUDIT_ENTRIES,
];

/** SQL for each file that a chained record refers to, with the digest that the record holds. */
export const MEDIA_REFERENCES_SQL = `
  SELECT 'taps' AS record_table, id AS record_id, selfie_key AS key, selfie_sha256 AS sha256 FROM taps
  UNION ALL SELECT 'applications', id, unnest(attachment_keys), unnest(attachment_sha256s) FROM applications
  UNION ALL SELECT 'final_reports', id, pdf_key, pdf_sha256 FROM final_reports
  UNION ALL SELECT 'final_reports', id, xlsx_key, xlsx_sha256 FROM final_reports`;
