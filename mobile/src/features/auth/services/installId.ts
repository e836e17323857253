import type { Ports } from '../../../ports';

const INSTALL_ID_STORAGE_KEY = 'installId';

/** A random id, created once. The server gives a device that it knows a rate limit of its own. */
export function getInstallId(ports: Ports): string {
  const installId = ports.preferenceStorage.readValue(INSTALL_ID_STORAGE_KEY) ?? ports.createId();
  ports.preferenceStorage.writeValue(INSTALL_ID_STORAGE_KEY, installId);
  return installId;
}
