import { getRecordAccess, includesAccess, type RegionPath } from '@tapak/core/rules/scope';
import { ApiError } from '../../api-error';
import { prepareStatement, type Queryable } from '../../db/database';
import type { FileContent } from '../../http/send-file';
import { createThumbnail } from '../../records/images';
import { readMediaBytes, type MediaPurpose } from '../../records/media';
import type { Actor } from '../../records/sessions';

interface MediaDescription {
  purpose: MediaPurpose;
  ownerId: string;
  fileName: string;
  contentType: string;
  regions: RegionPath[];
}

// After a transfer, a selfie is also in the scope of the village that has its month.
// An attachment is only in the scope of the village that has its application.
const FIND_MEDIA = prepareStatement(`
  SELECT m.purpose, m.owner_id, m.file_name, m.content_type, (
    SELECT json_agg(json_build_object(
      'regencyId', r.regency_id, 'subdistrictId', r.subdistrict_id, 'villageId', r.village_id))
    FROM regions r WHERE r.id = ANY(ARRAY[
      CASE WHEN m.purpose <> 'attachment' THEN m.region_id END,
      (SELECT recap.village_id FROM taps t
       JOIN recaps recap ON recap.user_id = t.user_id AND recap.month = to_char(t.date, 'YYYY-MM')
       WHERE t.user_id = m.owner_id AND t.selfie_key = m.key
         AND t.date BETWEEN m.created_at::date - 1 AND m.created_at::date + 1 LIMIT 1),
      (SELECT a.village_id FROM applications a
       WHERE a.user_id = m.owner_id AND m.key = ANY(a.attachment_keys) LIMIT 1)])
  ) AS regions
  FROM media m WHERE m.key = $1`);

function canReadMedia(actor: Actor, media: MediaDescription, region: RegionPath): boolean {
  const access = getRecordAccess(actor, media.ownerId, region);
  switch (media.purpose) {
    case 'selfie':
      return includesAccess(access, 'monitor');
    case 'attachment':
      return includesAccess(access, 'full');
    case 'logo':
      return actor.regencyId === region.regencyId;
    case 'report':
      // Reports have routes of their own.
      return false;
  }
}

async function readThumbnail(db: Queryable, key: string): Promise<Buffer> {
  const [cached] = await db.query<{ bytes: Buffer }>(
    'SELECT bytes FROM media_thumbnails WHERE key = $1',
    [key],
  );
  if (cached) return cached.bytes;

  const bytes = await createThumbnail(await readMediaBytes(db, key));
  await db.query(
    'INSERT INTO media_thumbnails (key, bytes) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [key, bytes],
  );
  return bytes;
}

export async function loadMedia(
  db: Queryable,
  actor: Actor,
  key: string,
  size: 'thumbnail' | undefined,
): Promise<FileContent> {
  const [media] = await db.query<MediaDescription>(FIND_MEDIA, [key]);
  if (!media?.regions.some((region) => canReadMedia(actor, media, region))) {
    throw new ApiError('not_found');
  }
  const { fileName, contentType } = media;
  if (size !== 'thumbnail') return { fileName, contentType, bytes: await readMediaBytes(db, key) };
  if (!contentType.startsWith('image/')) throw new ApiError('not_found');
  return {
    fileName: 'thumbnail.jpg',
    contentType: 'image/jpeg',
    bytes: await readThumbnail(db, key),
  };
}
