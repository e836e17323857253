import type { RegencySettings } from '@tapak/core/api/regency-settings';
import { parse } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { createFieldError } from '../../../api-error';
import type { ServerContext, Transaction } from '../../../context';
import { queryOne, type Queryable } from '../../../db/database';
import type { UploadedFile } from '../../../http/request-body';
import { recordAudit } from '../../../records/audit';
import { validateImage } from '../../../records/images';
import { storeMedia } from '../../../records/media';
import type { Actor } from '../../../records/sessions';
import { requestRegionSettlement } from '../../../records/settlement/request-settlement';
import { changeSettings } from '../settings-change';

// Every report embeds the logo. This is over 300 dpi at the size of a letterhead.
const MAX_LOGO_SIDE_PX = 400;

export function loadRegencySettings(db: Queryable, actor: Actor): Promise<RegencySettings> {
  return queryOne<RegencySettings>(
    db,
    `SELECT default_timezone, default_radius_m, letterhead, agency_name, logo_key,
       logo.file_name AS logo_file_name, paper, terms, allowed_mock_apps
     FROM regency_settings LEFT JOIN media logo ON logo.key = logo_key WHERE regency_id = $1`,
    [actor.regencyId],
  );
}

function toAuditFields({ logoKey, ...fields }: RegencySettings): object {
  return fields;
}

export async function updateRegencySettings(
  tx: Transaction,
  actor: Actor,
  change: Partial<RegencySettings>,
): Promise<RegencySettings> {
  const before = await loadRegencySettings(tx, actor);
  const merged = { ...before, ...change };
  if (isDeepStrictEqual(merged, before)) return before;

  await tx.query(
    `UPDATE regency_settings SET default_timezone = $2, default_radius_m = $3, letterhead = $4,
       agency_name = $5, logo_key = $6, paper = $7, terms = $8, allowed_mock_apps = $9
     WHERE regency_id = $1`,
    [
      actor.regencyId,
      merged.defaultTimezone,
      merged.defaultRadiusM,
      merged.letterhead,
      merged.agencyName,
      merged.logoKey,
      merged.paper,
      merged.terms,
      merged.allowedMockApps,
    ],
  );
  const after = await loadRegencySettings(tx, actor);
  await recordAudit(tx, actor, {
    action: 'update',
    entityType: 'regency_settings',
    entityId: actor.regencyId,
    entityName: actor.regencyName,
    before: toAuditFields(before),
    after: toAuditFields(after),
  });
  // A village with no office keeps its days in the default time zone.
  if (after.defaultTimezone !== before.defaultTimezone)
    await requestRegionSettlement(tx, actor.regencyId);
  return after;
}

export async function replaceLogo(
  context: ServerContext,
  actor: Actor,
  file: UploadedFile | undefined,
): Promise<RegencySettings> {
  if (!file) throw createFieldError('logo', 'required');
  await validateImage(file.bytes);
  const bytes = await sharp(file.bytes, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_LOGO_SIDE_PX, MAX_LOGO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();

  return changeSettings(context, actor, async (tx) => {
    const { key } = await storeMedia(tx, {
      purpose: 'logo',
      ownerId: actor.id,
      regionId: actor.regencyId,
      fileName: `${parse(file.name).name}.png`,
      contentType: 'image/png',
      bytes,
    });
    return updateRegencySettings(tx, actor, { logoKey: key });
  });
}
