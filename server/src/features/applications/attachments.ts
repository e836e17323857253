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

const PDF_HEADER_SEARCH_BYTES = 1024;

/** Web applications often write a byte order mark or blank lines before the header. */
function isCompletePdf(bytes: Buffer): boolean {
  const prefix = bytes.toString('utf8', 0, PDF_HEADER_SEARCH_BYTES);
  return prefix.trimStart().startsWith('%PDF-') && bytes.includes('%%EOF');
}

async function detectContentType({ name, bytes }: UploadedFile): Promise<ContentType> {
  if (isCompletePdf(bytes)) return 'application/pdf';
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
