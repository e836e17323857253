import type { ExportStatus } from '@tapak/core/api/reports';
import { sumRegionTotals } from '@tapak/core/rules/region-totals';
import { getReportState } from '@tapak/core/rules/report-state';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../api-error';
import { runTransaction, type ServerContext } from '../../../context';
import { queryOne, type Queryable } from '../../../db/database';
import { readSnapshot } from '../../../db/read-snapshot';
import { listVillageTotals } from '../../../records/month-figures';
import type { Actor } from '../../../records/sessions';
import { requireSupervisedRegion } from '../../../records/scope';
import { loadDocumentOrigin } from '../data/origin';
import type { Issuer } from '../data/report-data';
import { getRecapFileName, getStamp } from '../documents/recap-identity';
import { getRegisterFileName } from '../documents/register';
import { findCurrentReportFile } from '../finalising/queries';
import { renderExport, type ExportData } from '../render';
import { toExportStatus } from './download-export';
import { loadExportData, type ExportOptions } from './export-data';
import { EXPORT_JOB } from './export-job';
import { insertExport } from './queries';

interface ExportSummary {
  fileName: string;
  officialCount: number;
}

type ExportPlan =
  | { method: 'stored'; status: ExportStatus }
  | { method: 'inline'; fileName: string; data: ExportData }
  | { method: 'job'; fileName: string };

// A file of this size renders in less time than starting a job would take.
const MAX_INLINE_OFFICIAL_COUNT = 64;

async function summarizeExport(
  db: Queryable,
  issuer: Issuer,
  options: ExportOptions,
): Promise<ExportSummary> {
  if (options.kind === 'register') {
    const { officialCount } = await queryOne<{ officialCount: number }>(
      db,
      `SELECT count(DISTINCT p.user_id) AS official_count
       FROM villages_in($1) v JOIN postings p ON p.village_id = v.id`,
      [issuer.id],
    );
    if (officialCount === 0) throw new ApiError('register_empty');
    return { officialCount, fileName: getRegisterFileName(issuer, options.format) };
  }

  const villages = await listVillageTotals(db, issuer, options.month);
  const { officialCount } = sumRegionTotals(villages);
  if (officialCount === 0) throw new ApiError('report_empty');
  const stamp = getStamp(
    villages.map((village) => ({ state: getReportState(village), revision: village.revision })),
  );
  return {
    officialCount,
    fileName: getRecapFileName(issuer, options.month, stamp, options.format),
  };
}

async function planExport(
  db: Queryable,
  actor: Actor,
  regionId: string,
  options: ExportOptions,
  now: Date,
): Promise<ExportPlan> {
  const [finalFile, origin] = await Promise.all([
    options.kind === 'recap' && findCurrentReportFile(db, regionId, options.month, options.format),
    loadDocumentOrigin(db, regionId, actor.id, now),
  ]);
  if (finalFile) return { method: 'stored', status: { ...finalFile, ready: true, progress: 1 } };

  const { fileName, officialCount } = await summarizeExport(db, origin.issuer, options);
  if (officialCount > MAX_INLINE_OFFICIAL_COUNT) return { method: 'job', fileName };
  return { method: 'inline', fileName, data: await loadExportData(db, origin, options) };
}

/** Links a final village's stored file, renders a small file now, or queues a large one. */
export async function createExport(
  context: ServerContext,
  actor: Actor,
  requestedRegionId: string | null | undefined,
  options: ExportOptions,
): Promise<ExportStatus> {
  const { db, clock } = context;
  const now = clock.now();
  const { id: regionId } = await requireSupervisedRegion(db, actor, requestedRegionId ?? undefined);
  const plan = await readSnapshot(db, (connection) =>
    planExport(connection, actor, regionId, options, now),
  );
  if (plan.method === 'stored') return plan.status;

  const file = { id: randomUUID(), regionId, format: options.format, fileName: plan.fileName };
  if (plan.method === 'inline') {
    await insertExport(db, { ...file, bytes: await renderExport(plan.data, options.format) }, now);
    return toExportStatus({ ...file, status: 'ready', progress: 1 });
  }
  await runTransaction(context, async (tx) => {
    await insertExport(tx, { ...file, bytes: null }, now);
    await tx.enqueueJobs(EXPORT_JOB, [
      { exportId: file.id, regionId, authorId: actor.id, options },
    ]);
  });
  context.jobs.wakeWorkers();
  return toExportStatus({ ...file, status: 'pending', progress: 0 });
}
