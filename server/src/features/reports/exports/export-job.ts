import { setTimeout as sleep } from 'node:timers/promises';
import { serialize } from 'node:v8';
import type { ServerContext } from '../../../context';
import type { JobType } from '../../../db/job-queue';
import { readSnapshot } from '../../../db/read-snapshot';
import type { JobHandler } from '../../../feature';
import { listSubdistricts } from '../../../records/scope';
import { loadDocumentOrigin } from '../data/origin';
import type { ExportData } from '../render';
import type { renderLargeExport, startRenderThread } from '../worker-tasks';
import { loadExportData, type ExportOptions } from './export-data';
import { finishExport, startExportAttempt, updateExportProgress } from './queries';

interface ExportJobData {
  exportId: string;
  regionId: string;
  authorId: string;
  options: ExportOptions;
}

interface BatchedData {
  data: ExportData;
  villageBatches: Uint8Array[];
}

/** After a server is killed, another takes the job at the next maintenance pass past its expiry. */
export const EXPORT_JOB: JobType<ExportJobData> = {
  name: 'render-export',
  retryLimit: 2,
  retryDelaySeconds: 1,
  expireInSeconds: 40,
};

/** The share of the progress that loading takes. Rendering takes the rest. */
const LOADING_SHARE = 0.4;
const PROGRESS_INTERVAL_MS = 400;

/** Loads a regency one sub-district at a time, so that taps are served in between. */
function loadInBatches({ db, clock }: ServerContext, job: ExportJobData): Promise<BatchedData> {
  return readSnapshot(db, async (connection) => {
    const origin = await loadDocumentOrigin(connection, job.regionId, job.authorId, clock.now());
    const regions =
      origin.issuer.type === 'regency'
        ? await listSubdistricts(connection, job.regionId)
        : [origin.issuer];
    const villageBatches: Uint8Array[] = [];
    let data: ExportData | undefined;
    for (const region of regions) {
      data = await loadExportData(connection, origin, job.options, region);
      villageBatches.push(serialize(data.villages));
      await updateExportProgress(
        db,
        job.exportId,
        (LOADING_SHARE * villageBatches.length) / regions.length,
      );
    }
    if (!data) throw new Error(`regionId ${job.regionId} has no sub-districts`);
    return { data: { ...data, villages: [] }, villageBatches };
  });
}

async function renderOffThread(
  { db, workers }: ServerContext,
  job: ExportJobData,
  batchedData: BatchedData,
): Promise<Uint8Array> {
  const progress = new Float32Array(new SharedArrayBuffer(Float32Array.BYTES_PER_ELEMENT));
  const rendering = workers.runTask<typeof renderLargeExport>('renderLargeExport', {
    ...batchedData,
    format: job.options.format,
    progress,
  });
  for (;;) {
    const bytes = await Promise.race([rendering, sleep(PROGRESS_INTERVAL_MS, null)]);
    if (bytes) return bytes;
    await updateExportProgress(
      db,
      job.exportId,
      LOADING_SHARE + (1 - LOADING_SHARE) * (progress[0] ?? 0),
    );
  }
}

async function runExportJob(context: ServerContext, job: ExportJobData): Promise<void> {
  const attemptCount = await startExportAttempt(context.db, job.exportId);
  if (attemptCount === null) return;
  try {
    const [batchedData] = await Promise.all([
      loadInBatches(context, job),
      context.workers.runTask<typeof startRenderThread>('startRenderThread', undefined),
    ]);
    const bytes = await renderOffThread(context, job, batchedData);
    await finishExport(context.db, job.exportId, bytes);
  } catch (error) {
    if (attemptCount > EXPORT_JOB.retryLimit) await finishExport(context.db, job.exportId, null);
    throw error;
  }
}

export const exportJobHandler: JobHandler<ExportJobData> = { type: EXPORT_JOB, run: runExportJob };
