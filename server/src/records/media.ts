import type { Transaction } from '../context';
import { prepareStatement, queryOne, type Queryable } from '../db/database';
import { computeSha256 } from './digest';
import { createTimeOrderedId } from './ids';

export type MediaPurpose = 'selfie' | 'attachment' | 'logo' | 'report';

export interface NewMedia {
  purpose: MediaPurpose;
  ownerId: string;
  regionId: string;
  fileName: string;
  contentType: string;
  bytes: Buffer;
}

export interface StoredMedia {
  key: string;
  /** Store it in the chained record that refers to the file, so that the chain covers the bytes. */
  sha256: Buffer;
}

const INSERT_MEDIA = prepareStatement(`
  WITH description AS (
    INSERT INTO media (key, purpose, owner_id, region_id, file_name, content_type, byte_count,
      sha256, created_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
  ), total AS (
    INSERT INTO media_totals AS stored VALUES ($9::timestamptz::date, $4, 1, $7::integer)
    ON CONFLICT (date, region_id) DO UPDATE
      SET file_count = stored.file_count + 1, byte_count = stored.byte_count + excluded.byte_count
  )
  INSERT INTO media_contents (key, bytes) VALUES ($1, $10)`);

/** Stores a file in the transaction of the record that refers to it. */
export async function storeMedia(tx: Transaction, media: NewMedia): Promise<StoredMedia> {
  const key = createTimeOrderedId(tx.now());
  const sha256 = computeSha256(media.bytes);
  await tx.query(INSERT_MEDIA, [
    key,
    media.purpose,
    media.ownerId,
    media.regionId,
    media.fileName,
    media.contentType,
    media.bytes.length,
    sha256,
    tx.now(),
    media.bytes,
  ]);
  return { key, sha256 };
}

/** The caller has checked the scope. */
export async function readMediaBytes(db: Queryable, key: string): Promise<Buffer> {
  const content = await queryOne<{ bytes: Buffer }>(
    db,
    'SELECT bytes FROM media_contents WHERE key = $1',
    [key],
  );
  return content.bytes;
}
