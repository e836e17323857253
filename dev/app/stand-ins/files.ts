import type { FileAccess } from '@tapak/mobile/src/ports';
import { browserFiles } from '@tapak/web/src/files';
import { isOnline } from './network';
import { sharedFilesStore } from './stores';

/** The browser's files, with a log in place of the share sheet. */
export function createStandInFiles(): FileAccess {
  // Object URLs from an earlier page load are no longer valid.
  sharedFilesStore.setValue([]);

  return {
    ...browserFiles,
    async fetchFile(request) {
      return isOnline() ? browserFiles.fetchFile(request) : { kind: 'network_error' };
    },
    async shareFile(file) {
      sharedFilesStore.setValue([...sharedFilesStore.getValue(), file]);
      await browserFiles.shareFile(file);
    },
    async clearTemporaryFiles() {
      sharedFilesStore.setValue([]);
      await browserFiles.clearTemporaryFiles();
    },
  };
}
