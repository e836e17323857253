import { ApiError } from '../../api-error';
import type { FileContent } from '../../http/send-file';
import type { UploadedFile } from '../../http/request-body';
import { validateImage } from '../../records/images';

const EXTENSIONS = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
} as const;
type ContentType = keyof typeof EXTENSIONS;

async function detectContentType({ name, bytes }: UploadedFile): Promise<ContentType> {
  if (bytes.toString('latin1', 0, 5) === '%PDF-' && bytes.includes('%%EOF')) {
    return 'application/pdf';
  }
  try {
    return await validateImage(bytes);
  } catch (error) {
    const isInvalid = error instanceof ApiError && error.code === 'invalid_image';
    throw isInvalid ? new ApiError('invalid_attachment', { fileName: name }) : error;
  }
}

/** A download opens by its extension, so the extension must match the content. */
function ensureExtension(name: string, contentType: ContentType): string {
  const extensions = EXTENSIONS[contentType];
  const hasExtension = extensions.some((extension) => name.toLowerCase().endsWith(extension));
  return hasExtension ? name : name + extensions[0];
}

/** Checks each file by its bytes, ignoring its name and declared type. */
export async function validateAttachments(files: UploadedFile[]): Promise<FileContent[]> {
  const attachments: FileContent[] = [];
  for (const file of files) {
    const contentType = await detectContentType(file);
    const fileName = ensureExtension(file.name, contentType);
    attachments.push({ fileName, contentType, bytes: file.bytes });
  }
  return attachments;
}
