import type { Queryable } from '../db/database';
import { getActorRegionId, requireRegion, type ScopedRegion } from './scope';
import type { Actor } from './sessions';

/** A region whose taps and figures the actor may see. `regionId` defaults to the actor's own. */
export function requireSupervisedRegion(
  db: Queryable,
  actor: Actor,
  regionId: string = getActorRegionId(actor),
): Promise<ScopedRegion> {
  return requireRegion(db, actor, regionId, 'monitor');
}
