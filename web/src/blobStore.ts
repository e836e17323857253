import type { LocalFile } from '@tapak/mobile/src/ports';

/** The browser's temporary storage: blobs by object URL, held until sign-out or reload. */
const blobsByUri = new Map<string, Blob>();

export function storeBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType: blob.type || 'application/octet-stream', byteCount: blob.size };
}

export function getBlob(file: LocalFile): Blob {
  const blob = blobsByUri.get(file.uri);
  if (!blob) throw new Error('file.uri is not in the blob store');
  return blob;
}

export function clearBlobs(): void {
  for (const uri of blobsByUri.keys()) URL.revokeObjectURL(uri);
  blobsByUri.clear();
}
