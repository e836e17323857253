import { getBlob } from '@tapak/web/src/blobStore';
import { remindersStore, sharedFilesStore, updateSettings } from './stores';

/** Sets `window.tapakStandIns`, through which Playwright controls the stand-ins. */
export function exposeStandIns(): void {
  window.tapakStandIns = {
    updateSettings,
    getReminders: remindersStore.getValue,
    readSharedFiles: () =>
      Promise.all(
        sharedFilesStore.getValue().map(async (file) => ({
          name: file.name,
          mimeType: file.mimeType,
          bytes: new Uint8Array(await getBlob(file).arrayBuffer()),
        })),
      ),
  };
}
