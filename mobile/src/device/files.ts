import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '../ports';
import { toDownloadFailure } from './downloadFailure';
import { startIdleTimeout } from '../store/idleTimeout';
import { fitImageSize, toJpegName } from './imageOutput';
import {
  allocateTemporaryFile,
  deleteTemporaryFiles,
  moveToTemporaryFiles,
  toLocalFile,
} from './temporaryFiles';

export const deviceFiles: FileAccess = {
  async pickFiles({ mimeTypes, multiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple,
      copyToCacheDirectory: true,
    });
    return Promise.all(
      (assets ?? []).map(({ uri, name, mimeType }) =>
        moveToTemporaryFiles(uri, { name, mimeType: mimeType ?? 'application/octet-stream' }),
      ),
    );
  },

  async shrinkImage(file, { maxSidePx, quality }) {
    // Bitmaps are released explicitly: one photo takes tens of megabytes of native memory.
    const context = ImageManipulator.manipulate(file.uri);
    try {
      const original = await context.renderAsync();
      const size = fitImageSize(original, maxSidePx);
      const resized = await context.resize(size).renderAsync();
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      original.release();
      resized.release();
      return await moveToTemporaryFiles(uri, {
        name: toJpegName(file.name),
        mimeType: 'image/jpeg',
      });
    } finally {
      context.release();
    }
  },

  async addFormPart(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a `{ uri }` part from disk. The DOM typings lack this form.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async fetchFile(request) {
    const destination = allocateTemporaryFile(request.name);
    const idleTimeout = startIdleTimeout();
    try {
      await File.downloadFileAsync(request.url, destination, {
        headers: request.headers,
        signal: idleTimeout.signal,
        onProgress: idleTimeout.restartTimer,
      });
      return { kind: 'saved', file: toLocalFile(destination, request) };
    } catch (error) {
      return idleTimeout.signal.aborted ? { kind: 'timeout' } : toDownloadFailure(error);
    } finally {
      idleTimeout.clearTimer();
    }
  },

  async writeFile(bytes, description) {
    const file = allocateTemporaryFile(description.name);
    file.create();
    file.write(bytes);
    return toLocalFile(file, description);
  },

  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name }),

  async clearTemporaryFiles() {
    deleteTemporaryFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
