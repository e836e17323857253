import type { ExportStatus } from '@tapak/core/api/reports';
import { MINUTE_MS } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import type { ServerContext } from '../../../context';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { EXPORT_LIFETIME_MS, findExport, type StoredExport } from './queries';

// A job whose last attempt was killed never marks its export as failed.
const PENDING_TIMEOUT_MS = 15 * MINUTE_MS;

export function toExportStatus({
  id,
  fileName,
  status,
  progress,
}: Pick<StoredExport, 'id' | 'fileName' | 'status' | 'progress'>): ExportStatus {
  const ready = status === 'ready';
  return { id, url: `/exports/${id}/file`, fileName, ready, progress: ready ? 1 : progress };
}

/** Checks the actor's scope as it is now, not as it was when the export was requested. */
export async function requireExport(
  { db, clock }: ServerContext,
  actor: Actor,
  id: string,
  options?: { includesBytes: boolean },
): Promise<StoredExport> {
  const file = await findExport(db, id, options);
  if (!file) throw new ApiError('not_found');
  await requireRegion(db, actor, file.regionId, 'monitor');

  const ageMs = clock.now().getTime() - Date.parse(file.createdAt);
  if (ageMs >= EXPORT_LIFETIME_MS) throw new ApiError('export_expired');
  const hasTimedOut = file.status === 'pending' && ageMs >= PENDING_TIMEOUT_MS;
  if (file.status === 'failed' || hasTimedOut) throw new ApiError('export_failed');
  return file;
}
