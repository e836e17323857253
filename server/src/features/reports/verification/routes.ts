import { idSchema } from '@tapak/core/api/fields';
import { DEFAULT_LANGUAGE } from '@tapak/core/language';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Queryable } from '../../../db/database';
import { getRequestLanguage } from '../../../http/language';
import { definePublicRoute, type Route } from '../../../http/route';
import { FONT_PATHS } from '../../../print/fonts';
import { REPORT_STATUS_SQL } from '../finalising/queries';
import { renderVerificationPage, type PublicReport } from './page';

async function findPublicReport(db: Queryable, id: string): Promise<PublicReport | null> {
  // A mistyped address gets the page's own answer instead of the API's JSON error.
  if (!idSchema.safeParse(id).success) return null;
  const [report] = await db.query<PublicReport>(
    `SELECT f.id, f.month, f.revision, f.number, ${REPORT_STATUS_SQL} AS status, f.finalised_at,
       f.chain_head, m.revision AS latest_revision, encode(f.pdf_sha256, 'hex') AS pdf_sha256,
       f.content->>'name' AS village_name, f.content->>'subdistrictName' AS subdistrict_name,
       regency.name AS regency_name, v.timezone, s.terms
     FROM final_reports f
     JOIN village_months m USING (village_id, month)
     JOIN zoned_regions v ON v.id = f.village_id
     JOIN regions regency ON regency.id = v.regency_id
     JOIN regency_settings s ON s.regency_id = v.regency_id
     WHERE f.id = $1`,
    [id],
  );
  return report ?? null;
}

export const verificationRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/verify/:id',
    summary: "The page behind a final report's QR code: current, reopened or superseded",
    params: z.object({ id: z.string() }),
    produces: ['text/html'],
    async handle({ context, params, request, response }) {
      const report = await findPublicReport(context.db, params.id);
      const language = getRequestLanguage(request) ?? DEFAULT_LANGUAGE;
      response
        .status(report ? 200 : 404)
        .type('html')
        .send(renderVerificationPage(report, language));
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/verify/fonts/:weight',
    summary: 'A font of the verification page',
    params: z.object({ weight: z.enum(['regular', 'bold']) }),
    produces: ['font/ttf'],
    async handle({ params, response }) {
      const bytes = await readFile(FONT_PATHS[params.weight]);
      response.set('Cache-Control', 'public, max-age=2592000').type('font/ttf').send(bytes);
    },
  }),
];
