import {
  addDays,
  getDayEnd,
  getDayStart,
  getEarlierDate,
  getLaterDate,
  type Instant,
  type IsoDate,
  type TimeZone,
} from '../time';
import { hasSameTerms, type PostingStage, type PostingTerms } from './posting-terms';

/** Set by deactivation. */
interface ServiceEnd {
  lastDay: IsoDate;
  accessEndsAt: Instant;
}

/** A row of `postings`: its dates decide attendance, and its instants decide access. */
export interface Posting extends PostingStage {
  id: string;
  userId: string;
  previousId: string | null;
  endDate: IsoDate | null;
  enteredOn: IsoDate;
  startsAt: Instant;
  replacedAt: Instant | null;
  serviceEnd: ServiceEnd | null;
}

/** A person's postings since their account was entered or last reactivated, as of `now`. */
export interface PostingHistory {
  now: Instant;
  today: IsoDate;
  timezone: TimeZone;
  past: Posting[];
  current: Posting;
  planned: Posting[];
}

/** What holds from today on. The first stage starts today. */
export interface PostingPlan {
  stages: PostingStage[];
  serviceEnd: ServiceEnd | null;
}

export function getPostingPlan({ today, current, planned }: PostingHistory): PostingPlan {
  return {
    stages: [
      { startDate: today, terms: current.terms },
      ...planned.map(({ startDate, terms }) => ({ startDate, terms })),
    ],
    serviceEnd: (planned.at(-1) ?? current).serviceEnd,
  };
}

/** Access ends after `lastDay`, or at once where that is today or past. */
export function createServiceEnd(history: PostingHistory, lastDay: IsoDate): ServiceEnd {
  const { now, today, timezone, current } = history;
  const accessEndsAt =
    lastDay > today
      ? getDayEnd(lastDay, timezone)
      : Math.min(now, current.serviceEnd?.accessEndsAt ?? now);
  return { lastDay, accessEndsAt };
}

/** The earlier of `lastDay` and the day before `nextStartDate`; at least `startDate` - 1. */
function computeEndDate(
  startDate: IsoDate,
  nextStartDate: IsoDate | undefined,
  lastDay: IsoDate | undefined,
): IsoDate | null {
  const limits = [nextStartDate && addDays(nextStartDate, -1), lastDay].filter(
    (date) => date !== undefined,
  );
  if (limits.length === 0) return null;
  return getLaterDate(limits.reduce(getEarlierDate), addDays(startDate, -1));
}

function createPosting(
  { now, today, timezone, current }: PostingHistory,
  stage: PostingStage,
  id: string,
): Posting {
  return {
    ...stage,
    id,
    userId: current.userId,
    previousId: current.id,
    endDate: null,
    // Someone who joins a village's staff today could not have tapped in this morning.
    enteredOn: current.terms.villageId === null ? today : current.enteredOn,
    startsAt: Math.max(now, getDayStart(stage.startDate, timezone)),
    replacedAt: null,
    serviceEnd: null,
  };
}

function withdrawPosting(posting: Posting): Posting {
  const endDate = addDays(posting.startDate, -1);
  return { ...posting, endDate, replacedAt: posting.startsAt, serviceEnd: null };
}

/** The rows to store so that `plan` holds, the latest last. Planned rows are replaced, not edited. */
export function createPostingRows(
  history: PostingHistory,
  { stages, serviceEnd }: PostingPlan,
  createId: () => string,
): Posting[] {
  const { past, current, planned } = history;
  const added = stages
    .filter((stage, index) => index > 0 || !hasSameTerms(stage.terms, current.terms))
    .filter((stage) => !serviceEnd || stage.startDate <= serviceEnd.lastDay)
    .map((stage) => createPosting(history, stage, createId()));

  const chain = [...past, current, ...added];
  const linkedChain = chain.map((posting, index): Posting => {
    const next = chain[index + 1];
    const endDate = computeEndDate(posting.startDate, next?.startDate, serviceEnd?.lastDay);
    if (past.includes(posting)) return { ...posting, endDate };
    return {
      ...posting,
      endDate,
      previousId: posting === current ? current.previousId : (chain[index - 1]?.id ?? null),
      replacedAt: next?.startsAt ?? null,
      serviceEnd: next ? null : serviceEnd,
    };
  });
  return [...planned.map(withdrawPosting), ...linkedChain];
}

/** The rows that reactivate an account from today. The days since its last day stay uncounted. */
export function createReactivationRows(
  history: PostingHistory,
  terms: PostingTerms,
  id: string,
): Posting[] {
  const { now, today, current } = history;
  const endDate = computeEndDate(current.startDate, today, current.endDate ?? undefined);
  return [
    { ...current, endDate, replacedAt: now },
    { ...createPosting(history, { startDate: today, terms }, id), enteredOn: today },
  ];
}
