import { MAX_ATTACHMENT_COUNT, MAX_ATTACHMENT_MB } from '@tapak/core/api/applications';
import type { ErrorCode, ErrorDetails } from '@tapak/core/errors/catalog';
import type { FileAccess, LocalFile } from '../../../ports';
import type { ApiFailure } from '../../../store/apiFailure';

const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MB * 1024 * 1024;
// About 140 dpi for an A4 page, which keeps handwriting legible.
const DOCUMENT_PHOTO = { maxSidePx: 1600, quality: 0.7 };

function createRefusal(code: ErrorCode, details: ErrorDetails): ApiFailure {
  return { kind: 'rejected', code, details };
}

export const TOO_MANY_FILES = createRefusal('too_many_files', { maxCount: MAX_ATTACHMENT_COUNT });

async function prepareFile(
  file: LocalFile,
  fileAccess: FileAccess,
): Promise<LocalFile | ApiFailure> {
  const isWithinLimit = file.byteCount <= MAX_ATTACHMENT_BYTES;
  // Shrinking encodes a JPEG, and Android then turns a transparent background black.
  if (file.mimeType === 'image/png' && isWithinLimit) return file;
  if (file.mimeType.startsWith('image/')) {
    return fileAccess
      .shrinkImage(file, DOCUMENT_PHOTO)
      .catch(() => createRefusal('invalid_attachment', { fileName: file.name }));
  }
  if (isWithinLimit) return file;
  return createRefusal('file_too_large', { maxMb: MAX_ATTACHMENT_MB, fileName: file.name });
}

/** Appends each of `newFiles` that the limits allow. `refusal` says why another was left out. */
export async function addAttachments(
  currentFiles: readonly LocalFile[],
  newFiles: readonly LocalFile[],
  fileAccess: FileAccess,
): Promise<{ attachments: LocalFile[]; refusal: ApiFailure | null }> {
  const attachments = [...currentFiles];
  let refusal: ApiFailure | null = null;
  for (const file of newFiles) {
    if (attachments.length === MAX_ATTACHMENT_COUNT)
      return { attachments, refusal: TOO_MANY_FILES };
    const result = await prepareFile(file, fileAccess);
    if ('uri' in result) attachments.push(result);
    else refusal = result;
  }
  return { attachments, refusal };
}
