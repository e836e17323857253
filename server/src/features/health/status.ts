import type { SystemStatus } from '@tapak/core/api/status';
import { DAY_MS, MINUTE_MS } from '@tapak/core/time';
import type { ServerContext } from '../../context';
import { queryOne } from '../../db/database';
import { MAIL_JOBS } from '../../records/mail-job';

const GROWTH_WINDOW_DAYS = 30;
const CLOSE_OUT_TOLERANCE_MS = 15 * MINUTE_MS;

export async function loadSystemStatus(
  { db, mailer }: ServerContext,
  regencyId: string,
  now: Date,
): Promise<SystemStatus> {
  const [media, closeOut, mail] = await Promise.all([
    queryOne<Omit<SystemStatus['media'], 'projectedYearlyByteCount'>>(
      db,
      `SELECT coalesce(sum(file_count), 0) AS file_count, coalesce(sum(byte_count), 0) AS byte_count,
         coalesce(sum(byte_count) FILTER (WHERE date > $2::timestamptz::date), 0) AS recent_byte_count
       FROM regions r JOIN media_totals ON region_id = r.id WHERE r.regency_id = $1`,
      [regencyId, new Date(now.getTime() - GROWTH_WINDOW_DAYS * DAY_MS)],
    ),
    queryOne<Pick<SystemStatus, 'lastCloseOutAt' | 'overdueVillageCount'>>(
      db,
      `SELECT max(p.ran_at) AS last_close_out_at,
         count(*) FILTER (WHERE EXISTS (
           SELECT FROM daily_records WHERE village_id = v.id AND NOT closed AND closes_at < $2
         )) AS overdue_village_count
       FROM villages_in($1) v JOIN close_out_progress p ON p.village_id = v.id`,
      [regencyId, new Date(now.getTime() - CLOSE_OUT_TOLERANCE_MS)],
    ),
    queryOne<Omit<SystemStatus['mail'], 'configured'>>(
      db,
      `SELECT count(*) AS failing_count, min(job.created_on) AS oldest_failing_at
       FROM pgboss.job JOIN users u ON u.id::text = job.data->>'userId'
       WHERE job.name = ANY($2) AND u.regency_id = $1
         AND (job.state IN ('retry', 'failed', 'cancelled') OR job.state = 'active' AND job.retry_count > 0)`,
      [regencyId, MAIL_JOBS.map((type) => type.name)],
    ),
  ]);
  const projectedYearlyByteCount = Math.round((media.recentByteCount * 365) / GROWTH_WINDOW_DAYS);
  return {
    media: { ...media, projectedYearlyByteCount },
    ...closeOut,
    mail: { ...mail, configured: mailer !== null },
  };
}
