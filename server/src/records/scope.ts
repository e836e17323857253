import type { User } from '@tapak/core/api/auth';
import {
  getRecordAccess,
  getRegionAccess,
  includesAccess,
  type AccessLevel,
  type RegionPath,
  type RegionType,
} from '@tapak/core/rules/scope';
import type { TimeZone } from '@tapak/core/time';
import { ApiError } from '../api-error';
import { prepareStatement, type Queryable } from '../db/database';
import type { Actor } from './sessions';

export interface ScopedRegion extends RegionPath {
  id: string;
  type: RegionType;
  name: string;
  code: string | null;
  parentId: string | null;
  timezone: TimeZone;
}

/** Throws `not_found` below `requiredLevel`: a record out of scope looks like a missing one. */
export function assertAccess(level: AccessLevel, requiredLevel: AccessLevel): void {
  if (!includesAccess(level, requiredLevel)) throw new ApiError('not_found');
}

/** The widest region that the actor sees: their village, sub-district or regency. */
export function getActorRegionId(actor: Actor): string {
  return actor.villageId ?? actor.subdistrictId ?? actor.regencyId;
}

export async function findRegion(db: Queryable, regionId: string): Promise<ScopedRegion | null> {
  const [region] = await db.query<ScopedRegion>(
    prepareStatement(`SELECT id, type, name, code, parent_id, regency_id, subdistrict_id, village_id, timezone
        FROM zoned_regions WHERE id = $1`),
    [regionId],
  );
  return region ?? null;
}

export async function requireRegion(
  db: Queryable,
  actor: Actor,
  regionId: string,
  requiredLevel: AccessLevel,
): Promise<ScopedRegion> {
  const region = await findRegion(db, regionId);
  if (!region) throw new ApiError('not_found');
  assertAccess(getRegionAccess(actor, region), requiredLevel);
  return region;
}

/** A region whose taps and figures the actor may see. `regionId` defaults to the actor's own. */
export function requireSupervisedRegion(
  db: Queryable,
  actor: Actor,
  regionId: string = getActorRegionId(actor),
): Promise<ScopedRegion> {
  return requireRegion(db, actor, regionId, 'monitor');
}

export async function requireVillage(
  db: Queryable,
  actor: Actor,
  villageId: string,
  requiredLevel: AccessLevel,
): Promise<ScopedRegion> {
  const region = await requireRegion(db, actor, villageId, requiredLevel);
  if (region.type !== 'village') throw new ApiError('not_found');
  return region;
}

export async function findUser(
  db: Queryable,
  userId: string,
  at: Date | string,
): Promise<User | null> {
  const [user] = await db.query<User>(
    prepareStatement('SELECT * FROM users_at($2) WHERE id = $1'),
    [userId, at],
  );
  return user ?? null;
}

/** A user whom the actor may see through that user's current posting. */
export async function requireUser(
  db: Queryable,
  actor: Actor,
  userId: string,
  requiredLevel: AccessLevel,
): Promise<User> {
  const user = await findUser(db, userId, actor.serverTime);
  if (!user) throw new ApiError('not_found');
  assertAccess(getRecordAccess(actor, user.id, user), requiredLevel);
  return user;
}

export function listSubdistricts(
  db: Queryable,
  regencyId: string,
): Promise<Pick<ScopedRegion, 'id' | 'type' | 'name'>[]> {
  return db.query('SELECT id, type, name FROM regions WHERE parent_id = $1 ORDER BY name, id', [
    regencyId,
  ]);
}

export async function listVillageIds(db: Queryable, regionId: string): Promise<string[]> {
  const villages = await db.query<{ id: string }>('SELECT id FROM villages_in($1) ORDER BY id', [
    regionId,
  ]);
  return villages.map((village) => village.id);
}
