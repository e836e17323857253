import type { ExportFormat } from '@tapak/core/api/reports';
import { HOUR_MS } from '@tapak/core/time';
import type { ServerContext } from '../../../context';
import { prepareStatement, type Queryable } from '../../../db/database';

export const EXPORT_LIFETIME_MS = 24 * HOUR_MS;

export interface NewExport {
  id: string;
  regionId: string;
  format: ExportFormat;
  fileName: string;
  /** Null until the file is ready. */
  bytes: Buffer | null;
}

export interface StoredExport extends NewExport {
  status: 'pending' | 'ready' | 'failed';
  progress: number;
  createdAt: string;
}

export async function insertExport(db: Queryable, file: NewExport, now: Date): Promise<void> {
  await db.query(
    prepareStatement(`INSERT INTO exports (id, region_id, format, file_name, status, bytes, created_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7)`),
    [
      file.id,
      file.regionId,
      file.format,
      file.fileName,
      file.bytes ? 'ready' : 'pending',
      file.bytes,
      now,
    ],
  );
}

export async function findExport(
  db: Queryable,
  id: string,
  { includesBytes = false } = {},
): Promise<StoredExport | null> {
  const [file] = await db.query<StoredExport>(
    prepareStatement(`SELECT id, region_id, format, file_name, status, progress, created_at,
          CASE WHEN $2 THEN bytes END AS bytes
        FROM exports WHERE id = $1`),
    [id, includesBytes],
  );
  return file ?? null;
}

/** Returns the number of attempts so far, or null if the export is finished or deleted. */
export async function startExportAttempt(db: Queryable, id: string): Promise<number | null> {
  const [file] = await db.query<{ attemptCount: number }>(
    `UPDATE exports SET attempt_count = attempt_count + 1 WHERE id = $1 AND status = 'pending'
     RETURNING attempt_count`,
    [id],
  );
  return file?.attemptCount ?? null;
}

/** Progress never decreases, even when a job starts again. */
export async function updateExportProgress(
  db: Queryable,
  id: string,
  progress: number,
): Promise<void> {
  await db.query('UPDATE exports SET progress = $2 WHERE id = $1 AND progress < $2', [
    id,
    progress,
  ]);
}

/** Null `bytes` marks the export as failed. Of two attempts of one job, the first result stays. */
export async function finishExport(
  db: Queryable,
  id: string,
  bytes: Uint8Array | null,
): Promise<void> {
  await db.query(
    `UPDATE exports SET status = $2, bytes = $3 WHERE id = $1 AND status = 'pending'`,
    [id, bytes ? 'ready' : 'failed', bytes],
  );
}

export async function deleteExpiredExports({ db, clock }: ServerContext): Promise<void> {
  await db.query('DELETE FROM exports WHERE created_at <= $1', [
    new Date(clock.now().getTime() - EXPORT_LIFETIME_MS),
  ]);
}
