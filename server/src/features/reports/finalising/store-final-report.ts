import { EXPORT_MIME_TYPES, type ExportFormat } from '@tapak/core/api/reports';
import type { IsoMonth } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../context';
import { recordAudit } from '../../../records/audit';
import { appendRecord, formatChainHead, readChainHead } from '../../../records/chain';
import { storeMedia, type StoredMedia } from '../../../records/media';
import type { Actor } from '../../../records/sessions';
import { FINAL_REPORTS } from '../chained-tables';
import { loadDocumentOrigin } from '../data/origin';
import { loadRecapData, loadTapLog } from '../data/recap-data';
import type { RecapData, VillageContent } from '../data/report-data';
import { getRecapFileName, getReportNumber, getStamp } from '../documents/recap-identity';
import { renderExport } from '../render';
import { getVerificationUrl } from './queries';

async function storeReportFile(
  tx: Transaction,
  actor: Actor,
  data: RecapData,
  format: ExportFormat,
): Promise<StoredMedia> {
  return storeMedia(tx, {
    purpose: 'report',
    ownerId: actor.id,
    regionId: data.issuer.id,
    fileName: getRecapFileName(data.issuer, data.month, getStamp(data.villages), format),
    contentType: EXPORT_MIME_TYPES[format],
    bytes: await renderExport({ ...data, kind: 'recap' }, format),
  });
}

/** Returns the new report's id. The caller holds the regency's and the village's locks. */
export async function storeFinalReport(
  tx: Transaction,
  actor: Actor,
  draft: VillageContent,
  month: IsoMonth,
  publicUrl: string,
): Promise<string> {
  const id = randomUUID();
  const origin = await loadDocumentOrigin(tx, draft.id, actor.id, tx.now());
  const draftData = await loadRecapData(tx, origin, month, [draft]);
  const revision = draftData.revisionDetails?.revision ?? 0;
  const content: VillageContent = { ...draft, state: 'final', revision };
  const chainHead = formatChainHead(await readChainHead(tx, draft.id));
  const data: RecapData = {
    ...draftData,
    villages: [content],
    taps: await loadTapLog(tx, draft.id, month),
    certification: { verificationUrl: getVerificationUrl(publicUrl, id), chainHead },
  };
  const pdf = await storeReportFile(tx, actor, data, 'pdf');
  const xlsx = await storeReportFile(tx, actor, data, 'xlsx');

  await appendRecord(tx, draft.id, FINAL_REPORTS, {
    id,
    village_id: draft.id,
    month,
    revision,
    number: getReportNumber(origin.issuer, month),
    content: JSON.stringify(content),
    signers: JSON.stringify(origin.signers),
    changes: JSON.stringify(data.revisionDetails?.changes ?? []),
    chain_head: chainHead,
    pdf_key: pdf.key,
    pdf_sha256: pdf.sha256,
    xlsx_key: xlsx.key,
    xlsx_sha256: xlsx.sha256,
    finalised_by: actor.id,
    finalised_at: origin.createdAt,
  });
  await tx.query(
    `INSERT INTO village_months (village_id, month, is_final, revision) VALUES ($1, $2, true, $3)
     ON CONFLICT (village_id, month) DO UPDATE SET is_final = true, revision = $3`,
    [draft.id, month, revision],
  );
  await recordAudit(tx, actor, {
    action: 'finalise',
    entityType: 'report',
    entityId: id,
    entityName: draft.name,
    before: null,
    after: { month, revision },
  });
  return id;
}
