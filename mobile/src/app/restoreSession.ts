import { hasRole, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import { attendanceEndpoints } from '../features/attendance/services/attendanceEndpoints';
import { accountEndpoints } from '../features/auth/services/accountEndpoints';
import type { Ports } from '../ports';
import type { AppStore } from '../store/createAppStore';
import { selectPreferences } from '../store/preferencesSlice';
import { tokenRestored } from '../store/sessionSlice';

async function readStoredToken(ports: Ports): Promise<string | null> {
  try {
    return await ports.tokenStorage.readToken();
  } catch (cause) {
    ports.reportError(new Error('Failed to read the stored token', { cause }));
    return null;
  }
}

/** Restores the stored token, and requests its user and Home's data in the same round trip. */
export async function restoreSession(appStore: AppStore, ports: Ports): Promise<void> {
  const token = await readStoredToken(ports);
  appStore.dispatch(tokenRestored(token));
  if (token === null) return;

  appStore.dispatch(accountEndpoints.util.prefetch('getCurrentUser', undefined));
  const { lastRole } = selectPreferences(appStore.getState());
  if (lastRole !== null && hasRole({ role: lastRole, actingTiers: [] }, VILLAGE_ROLES)) {
    appStore.dispatch(attendanceEndpoints.util.prefetch('getScheduleOverview', undefined));
  }
}
