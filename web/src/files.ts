import { startIdleTimeout } from '@tapak/mobile/src/store/idleTimeout';
import { fitImageSize, toJpegName } from '@tapak/mobile/src/device/imageOutput';
import type { FileAccess } from '@tapak/mobile/src/ports';
import axios from 'axios';
import { clearBlobs, getBlob, storeBlob } from './blobStore';
import { renderJpeg } from './renderJpeg';

export const browserFiles: FileAccess = {
  pickFiles({ mimeTypes, multiple }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.multiple = multiple;
    input.hidden = true;
    // Safari fires no events on a detached input.
    document.body.append(input);

    return new Promise((resolve) => {
      function resolveSelection(): void {
        resolve(Array.from(input.files ?? [], (file) => storeBlob(file, file.name)));
        input.remove();
      }
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      input.click();
    });
  },

  async shrinkImage(file, { maxSidePx, quality }) {
    const bitmap = await createImageBitmap(getBlob(file));
    const size = fitImageSize(bitmap, maxSidePx);
    const jpeg = await renderJpeg(size, quality, (context) => {
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, size.width, size.height);
    });
    bitmap.close();
    return storeBlob(jpeg, toJpegName(file.name));
  },

  async addFormPart(form, fieldName, file) {
    form.append(fieldName, getBlob(file), file.name);
  },

  async fetchFile({ url, headers, name, mimeType }) {
    const idleTimeout = startIdleTimeout();
    try {
      const { status, data } = await axios.get<Blob>(url, {
        headers,
        responseType: 'blob',
        validateStatus: null,
        signal: idleTimeout.signal,
        onDownloadProgress: idleTimeout.restartTimer,
      });
      if (status !== 200) return { kind: 'http_error', status };
      return { kind: 'saved', file: storeBlob(new Blob([data], { type: mimeType }), name) };
    } catch {
      return { kind: idleTimeout.signal.aborted ? 'timeout' : 'network_error' };
    } finally {
      idleTimeout.clearTimer();
    }
  },

  async writeFile(bytes, { name, mimeType }) {
    return storeBlob(new Blob([new Uint8Array(bytes)], { type: mimeType }), name);
  },

  async shareFile(file) {
    const link = document.createElement('a');
    link.href = file.uri;
    link.download = file.name;
    link.click();
  },

  async clearTemporaryFiles() {
    clearBlobs();
  },
};
