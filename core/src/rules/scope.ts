export const ROLES = ['official', 'secretary', 'head', 'monitor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The roles that belong to a village, and so tap and apply for leave. */
export const VILLAGE_ROLES = ['official', 'secretary', 'head'] as const satisfies Role[];
/** The roles that see other people's taps. */
export const SUPERVISOR_ROLES = ['secretary', 'head', 'monitor', 'admin'] as const satisfies Role[];

/** The roles that edit personnel details and reset passwords, each within its scope. */
export const PERSONNEL_EDITOR_ROLES: readonly Role[] = ['secretary', 'head', 'admin'];

/** The two posts that decide applications. */
export const TIERS = ['secretary', 'head'] as const satisfies Role[];
export type Tier = (typeof TIERS)[number];

export const REGION_TYPES = ['regency', 'subdistrict', 'village'] as const;
export type RegionType = (typeof REGION_TYPES)[number];

/** A region and its ancestors. Levels below the region are null. */
export interface RegionPath {
  regencyId: string;
  subdistrictId: string | null;
  villageId: string | null;
}

export interface Viewer extends RegionPath {
  id: string;
  role: Role;
  /** The posts for which this user is the acting approver today. */
  actingTiers: Tier[];
}

/**
 * - `summary`: name, position, day statuses and attendance figures
 * - `monitor`: everything except NIK, leave reasons and attachments
 * - `full`: everything
 */
export type AccessLevel = 'none' | 'summary' | 'monitor' | 'full';

const ACCESS_RANKS: Record<AccessLevel, number> = { none: 0, summary: 1, monitor: 2, full: 3 };

export function includesAccess(level: AccessLevel, requiredLevel: AccessLevel): boolean {
  return ACCESS_RANKS[level] >= ACCESS_RANKS[requiredLevel];
}

/** Whether the viewer holds one of `roles`, or acts in it. */
export function hasRole(
  viewer: Pick<Viewer, 'role' | 'actingTiers'>,
  roles: readonly Role[],
): boolean {
  return roles.includes(viewer.role) || viewer.actingTiers.some((tier) => roles.includes(tier));
}

/** How much the viewer sees of other people's records in a region. */
export function getRegionAccess(viewer: Viewer, region: RegionPath): AccessLevel {
  if (viewer.regencyId !== region.regencyId) return 'none';
  if (viewer.role === 'admin') return 'full';
  if (viewer.subdistrictId === null || viewer.subdistrictId !== region.subdistrictId) return 'none';
  if (viewer.role === 'monitor') return 'monitor';
  if (viewer.villageId === null || viewer.villageId !== region.villageId) return 'none';
  return hasRole(viewer, TIERS) ? 'full' : 'summary';
}

/** How much the viewer sees of a record that `ownerId` made in `region`. */
export function getRecordAccess(viewer: Viewer, ownerId: string, region: RegionPath): AccessLevel {
  return viewer.id === ownerId ? 'full' : getRegionAccess(viewer, region);
}
