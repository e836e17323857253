import { z } from 'zod';
import { timestampSchema } from './fields';

/** `GET /admin/status`: the state of the Administrator's regency on this server. */
export const systemStatusSchema = z.object({
  media: z.object({
    fileCount: z.int(),
    byteCount: z.int(),
    /** Stored in the last 30 days. */
    recentByteCount: z.int(),
    /** A year at the rate of the last 30 days. */
    projectedYearlyByteCount: z.int(),
  }),
  /** Null before the first close-out. */
  lastCloseOutAt: timestampSchema.nullable(),
  /** Villages with a day that should have closed more than 15 minutes ago. */
  overdueVillageCount: z.int(),
  mail: z.object({
    configured: z.boolean(),
    /** Messages that have failed at least once and are still undelivered. */
    failingCount: z.int(),
    oldestFailingAt: timestampSchema.nullable(),
  }),
});
export type SystemStatus = z.infer<typeof systemStatusSchema>;
