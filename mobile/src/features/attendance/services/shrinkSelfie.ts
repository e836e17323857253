import type { FileAccess, LocalFile } from '../../../ports';

const MAX_SELFIE_BYTES = 50 * 1024;

/** Returns a JPEG of about 40 KB. A detailed scene needs the second, smaller encoding. */
export async function shrinkSelfie(photo: LocalFile, files: FileAccess): Promise<LocalFile> {
  const selfie = await files.shrinkImage(photo, { maxSidePx: 640, quality: 0.7 });
  if (selfie.byteCount <= MAX_SELFIE_BYTES) return selfie;
  return files.shrinkImage(photo, { maxSidePx: 520, quality: 0.5 });
}
