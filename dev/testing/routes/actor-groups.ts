import type { ActorName } from './actors';

// Actors by their relation to the home village.
export const ADMIN: ActorName[] = ['admin'];
export const HEADS: ActorName[] = ['head', 'actingHead'];
/** Those who see everything of the village. */
export const MANAGERS: ActorName[] = ['secretary', ...HEADS, 'admin'];
export const SUPERVISORS: ActorName[] = [...MANAGERS, 'monitor'];
export const IN_SCOPE_ACTORS: ActorName[] = ['owner', 'colleague', ...SUPERVISORS];

// Actors by role, for requests that name no record and so act on the sender's own scope.
const ALL_OFFICIALS: ActorName[] = [
  'owner',
  'colleague',
  'siblingOfficial',
  'distantOfficial',
  'foreignOfficial',
];
const ALL_SECRETARIES: ActorName[] = [
  'secretary',
  'siblingSecretary',
  'distantSecretary',
  'foreignSecretary',
];
const ALL_HEADS: ActorName[] = [...HEADS, 'siblingHead', 'distantHead', 'foreignHead'];
const ALL_MONITORS: ActorName[] = ['monitor', 'distantMonitor', 'foreignMonitor'];
export const ALL_ADMINS: ActorName[] = ['admin', 'foreignAdmin'];
export const ROLE_GROUPS = [ALL_OFFICIALS, ALL_SECRETARIES, ALL_HEADS, ALL_MONITORS, ALL_ADMINS];

export const ALL_APPROVERS = [...ALL_SECRETARIES, ...ALL_HEADS];
export const ALL_STAFF = [...ALL_OFFICIALS, ...ALL_APPROVERS];
export const ALL_SUPERVISORS = [...ALL_ADMINS, ...ALL_MONITORS, ...ALL_APPROVERS];
export const ALL_USERS = ROLE_GROUPS.flat();
export const ALL_SESSIONS: ActorName[] = [...ALL_USERS, 'temporaryPasswordAdmin'];
export const EVERYONE: ActorName[] = ['signedOut', 'deactivatedAdmin', ...ALL_SESSIONS];

export const HOME_REGENCY = ALL_SESSIONS.filter((name) => !name.startsWith('foreign'));
