import type { ExportFormat, FileLink, FinalReport } from '@tapak/core/api/reports';
import type { IsoMonth } from '@tapak/core/time';
import { prepareStatement, queryOne, type Queryable } from '../../../db/database';
import { toIsoSql } from '../../../db/sql-fragments';
import type { FileContent } from '../../../http/send-file';

type FinalReportRow = Omit<FinalReport, 'files' | 'verificationUrl'> & {
  pdfName: string;
  xlsxName: string;
};

/** `f` is a row of final_reports, and `m` its row of village_months. */
export const REPORT_STATUS_SQL = `CASE WHEN f.revision < m.revision THEN 'superseded'
  WHEN m.is_final THEN 'current' ELSE 'reopened' END`;

const SELECT_FINAL_REPORTS = `
  SELECT f.id, f.village_id, f.content->>'name' AS village_name, f.month, f.revision, f.number,
    ${REPORT_STATUS_SQL} AS status, f.finalised_at, f.signers#>>'{head,name}' AS signer_name,
    f.signers#>>'{head,title}' AS signer_title, f.chain_head, f.changes,
    (SELECT json_build_object('reason', o.reason, 'byName', u.full_name, 'at', ${toIsoSql('o.reopened_at')})
     FROM report_reopenings o JOIN users u ON u.id = o.reopened_by
     WHERE o.report_id = f.id) AS reopening,
    (SELECT file_name FROM media WHERE key = f.pdf_key) AS pdf_name,
    (SELECT file_name FROM media WHERE key = f.xlsx_key) AS xlsx_name
  FROM final_reports f JOIN village_months m USING (village_id, month)`;

/** Joins the file of the format in `$1`. */
const FILE_JOIN = `JOIN media ON media.key = CASE $1 WHEN 'pdf' THEN f.pdf_key ELSE f.xlsx_key END`;

export function getVerificationUrl(publicUrl: string, reportId: string): string {
  return `${publicUrl}/verify/${reportId}`;
}

function createFileLink(reportId: string, format: ExportFormat, fileName: string): FileLink {
  return { url: `/reports/final/${reportId}/${format}`, fileName };
}

function toFinalReport(
  { pdfName, xlsxName, ...report }: FinalReportRow,
  publicUrl: string,
): FinalReport {
  return {
    ...report,
    verificationUrl: getVerificationUrl(publicUrl, report.id),
    files: {
      pdf: createFileLink(report.id, 'pdf', pdfName),
      xlsx: createFileLink(report.id, 'xlsx', xlsxName),
    },
  };
}

export async function findFinalReport(
  db: Queryable,
  id: string,
  publicUrl: string,
): Promise<FinalReport | null> {
  const [row] = await db.query<FinalReportRow>(`${SELECT_FINAL_REPORTS} WHERE f.id = $1`, [id]);
  return row ? toFinalReport(row, publicUrl) : null;
}

/** Newest first. */
export async function listRevisions(
  db: Queryable,
  villageId: string,
  month: IsoMonth,
  publicUrl: string,
): Promise<FinalReport[]> {
  const rows = await db.query<FinalReportRow>(
    prepareStatement(
      `${SELECT_FINAL_REPORTS} WHERE f.village_id = $1 AND f.month = $2 ORDER BY f.revision DESC`,
    ),
    [villageId, month],
  );
  return rows.map((row) => toFinalReport(row, publicUrl));
}

/** Null unless `regionId` is a village whose `month` is final. */
export async function findCurrentReportFile(
  db: Queryable,
  regionId: string,
  month: IsoMonth,
  format: ExportFormat,
): Promise<(FileLink & { id: string }) | null> {
  const [file] = await db.query<{ id: string; fileName: string }>(
    prepareStatement(`SELECT f.id, media.file_name
        FROM village_months m JOIN final_reports f USING (village_id, month, revision) ${FILE_JOIN}
        WHERE m.village_id = $2 AND m.month = $3 AND m.is_final`),
    [format, regionId, month],
  );
  return file ? { id: file.id, ...createFileLink(file.id, format, file.fileName) } : null;
}

/** The caller has checked the scope. */
export function readFinalFile(
  db: Queryable,
  reportId: string,
  format: ExportFormat,
): Promise<FileContent> {
  return queryOne<FileContent>(
    db,
    `SELECT media.file_name, media.content_type, c.bytes
     FROM final_reports f ${FILE_JOIN} JOIN media_contents c ON c.key = media.key WHERE f.id = $2`,
    [format, reportId],
  );
}

/** A recap has version 0 until all of its month's days have closed. */
export async function isMonthClosed(
  db: Queryable,
  villageId: string,
  month: IsoMonth,
): Promise<boolean> {
  const { isClosed } = await queryOne<{ isClosed: boolean }>(
    db,
    'SELECT coalesce(min(version) > 0, false) AS is_closed FROM recaps WHERE village_id = $1 AND month = $2',
    [villageId, month],
  );
  return isClosed;
}
