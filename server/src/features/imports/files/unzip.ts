import { MAX_IMPORT_UNPACKED_MB } from '@tapak/core/api/imports';
import { Unzip, UnzipInflate } from 'fflate';
import { LimitExceededError } from './errors';

const MAX_UNPACKED_BYTES = MAX_IMPORT_UNPACKED_MB * 1024 * 1024;
// DEFLATE expands at most about 1,000 times, so one chunk exceeds the limit by at most 16 MB.
const CHUNK_BYTES = 16 * 1024;
const XML_PATH = /\.(xml|rels)$/;

/** The XML entries of an archive, by path. Counts inflated bytes, since declared sizes can be false. */
export function unzipXmlEntries(archive: Uint8Array): Record<string, Buffer> {
  const entries: Record<string, Buffer> = {};
  let unpackedByteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!XML_PATH.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (unpackedByteCount > MAX_UNPACKED_BYTES) {
      throw new LimitExceededError('unpacked_too_large', MAX_IMPORT_UNPACKED_MB);
    }
  }
  return entries;
}
