import { addDays, type IsoDate } from '../time';
import { VILLAGE_ROLES, type Role } from './scope';

export interface PostingTerms {
  role: Role;
  position: string;
  villageId: string | null;
  /** Only a Monitor has one. */
  subdistrictId: string | null;
  /** Null is the village's default schedule. */
  scheduleId: string | null;
}

/** An undefined field keeps its value. */
export type PostingChange = Partial<PostingTerms>;

export interface DatedChange {
  date: IsoDate;
  change: PostingChange;
}

/** Terms that hold from `startDate` until the next stage starts. */
export interface PostingStage {
  startDate: IsoDate;
  terms: PostingTerms;
}

export function isVillageRole(role: Role): boolean {
  return VILLAGE_ROLES.some((villageRole) => villageRole === role);
}

/** The region field that `terms.role` requires and `terms` lacks. */
export function findMissingRegionField(
  terms: PostingChange & { role: Role },
): 'villageId' | 'subdistrictId' | null {
  if (isVillageRole(terms.role) && !terms.villageId) return 'villageId';
  return terms.role === 'monitor' && !terms.subdistrictId ? 'subdistrictId' : null;
}

/** Sets the fields that `role` does not use to null. */
export function normalizeTerms(
  terms: PostingChange & Pick<PostingTerms, 'role' | 'position'>,
): PostingTerms {
  const { role, position, villageId = null, subdistrictId = null, scheduleId = null } = terms;
  return {
    role,
    position,
    villageId: isVillageRole(role) ? villageId : null,
    subdistrictId: role === 'monitor' ? subdistrictId : null,
    scheduleId: isVillageRole(role) ? scheduleId : null,
  };
}

/** A transfer that names no schedule takes the new village's default. */
export function mergeTerms(base: PostingTerms, change: PostingChange): PostingTerms {
  const {
    role = base.role,
    position = base.position,
    villageId = base.villageId,
    subdistrictId = base.subdistrictId,
    scheduleId = villageId === base.villageId ? base.scheduleId : null,
  } = change;
  return normalizeTerms({ role, position, villageId, subdistrictId, scheduleId });
}

export function hasSameRegion(first: PostingTerms, second: PostingTerms): boolean {
  return first.villageId === second.villageId && first.subdistrictId === second.subdistrictId;
}

export function hasSameTerms(first: PostingTerms, second: PostingTerms): boolean {
  return (
    hasSameRegion(first, second) &&
    first.role === second.role &&
    first.position === second.position &&
    first.scheduleId === second.scheduleId
  );
}

/**
 * Dates a change for which no date was chosen. Other hours apply from tomorrow, and all else at
 * once, except that a person who `hasTappedIn` completes the day at the old office.
 */
export function schedulePostingChange(
  current: PostingTerms,
  change: PostingChange,
  { today, hasTappedIn }: { today: IsoDate; hasTappedIn: boolean },
): DatedChange[] {
  const next = mergeTerms(current, change);
  if (!isVillageRole(current.role) || !isVillageRole(next.role)) return [{ date: today, change }];

  const tomorrow = addDays(today, 1);
  if (!hasSameRegion(current, next)) return [{ date: hasTappedIn ? tomorrow : today, change }];
  return [
    { date: today, change: { role: change.role, position: change.position } },
    { date: tomorrow, change: { villageId: change.villageId, scheduleId: change.scheduleId } },
  ];
}

/** What `planned`, which was to follow `oldBase`, becomes when it follows `newBase` instead. */
function rebaseTerms(
  planned: PostingTerms,
  oldBase: PostingTerms,
  newBase: PostingTerms,
): PostingTerms {
  // A planned transfer keeps all its terms: a role given in one village must not reach another.
  if (!hasSameRegion(planned, oldBase)) return planned;
  // A plan for a region that the person now leaves earlier is dropped.
  if (!hasSameRegion(planned, newBase)) return newBase;
  return mergeTerms(newBase, {
    role: planned.role === oldBase.role ? undefined : planned.role,
    position: planned.position === oldBase.position ? undefined : planned.position,
    scheduleId: planned.scheduleId === oldBase.scheduleId ? undefined : planned.scheduleId,
  });
}

/** Applies `change` from `date` on. Later stages keep the fields that they change themselves. */
export function applyPostingChange(
  stages: PostingStage[],
  { date, change }: DatedChange,
): PostingStage[] {
  const result = stages.filter((stage) => stage.startDate < date);
  function appendStage(stage: PostingStage): void {
    const previous = result.at(-1);
    if (!previous || !hasSameTerms(previous.terms, stage.terms)) result.push(stage);
  }

  let oldBase = getTermsOn(stages, date);
  let newBase = mergeTerms(oldBase, change);
  appendStage({ startDate: date, terms: newBase });
  for (const { startDate, terms } of stages.filter((stage) => stage.startDate > date)) {
    newBase = rebaseTerms(terms, oldBase, newBase);
    oldBase = terms;
    appendStage({ startDate, terms: newBase });
  }
  return result;
}

/** `stages` must be in date order. */
export function getTermsOn(stages: PostingStage[], date: IsoDate): PostingTerms {
  const stage = stages.filter(({ startDate }) => startDate <= date).at(-1);
  if (!stage) throw new RangeError(`date ${date} is before the first stage`);
  return stage.terms;
}
