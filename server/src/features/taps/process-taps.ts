import type { Tap } from '@tapak/core/api/taps';
import { groupByKey } from '@tapak/core/grouping';
import { findLocationRefusal } from '@tapak/core/rules/geofence';
import { getVillage, resolveTapDays } from '@tapak/core/rules/resolve-facts';
import { findDayRefusal, selectTapDay } from '@tapak/core/rules/tap';
import { getEarlierDate, getLaterDate } from '@tapak/core/time';
import { ApiError } from '../../api-error';
import type { Transaction } from '../../context';
import { lockUserVillages } from '../../records/locks';
import { recordMockAttempt } from '../../records/security-events';
import { getLoadedPerson, loadFacts, type LoadedPerson } from '../../records/settlement/load-facts';
import { getOpenRange, settleFacts } from '../../records/settlement/settle';
import { listTapsByClientIds } from './queries';
import { storeTap, type Selfie, type TapAttempt } from './store-tap';

export interface TapSubmission extends TapAttempt {
  /** A selfie's error is reported last, because a mock attempt needs no selfie. */
  selfie: Selfie | ApiError;
}

/** A refusal is returned instead of thrown, so that a mock attempt's security event commits. */
export type TapOutcome = Tap | ApiError;

function loadSubmitters(tx: Transaction, submissions: TapSubmission[]): Promise<LoadedPerson[]> {
  const userIds = submissions.map((submission) => submission.userId);
  const ranges = submissions.map((submission) => getOpenRange(submission.arrivedAt));
  return loadFacts(tx, userIds, {
    startDate: ranges.map((range) => range.startDate).reduce(getEarlierDate),
    endDate: ranges.map((range) => range.endDate).reduce(getLaterDate),
  });
}

async function processNewTap(
  tx: Transaction,
  submission: TapSubmission,
  person: LoadedPerson,
): Promise<TapOutcome> {
  const { userId, request, selfie } = submission;
  const at = submission.arrivedAt.getTime();
  const day = selectTapDay(request.kind, resolveTapDays(person, at), at);
  const { office, allowedMockApps } = getVillage(person, day.date);
  const refusal =
    findLocationRefusal(request, office, allowedMockApps) ?? findDayRefusal(request.kind, day);
  if (refusal?.code === 'mock') {
    await recordMockAttempt(tx, {
      userId,
      villageId: day.villageId,
      source: 'tap',
      report: request,
    });
  }
  if (refusal || !office) return new ApiError(refusal?.code ?? 'no_office', { ...refusal });
  if (selfie instanceof ApiError) return selfie;
  return storeTap(tx, submission, selfie, day, office);
}

async function settleNewTaps(tx: Transaction, taps: Tap[], people: LoadedPerson[]): Promise<void> {
  for (const [date, dateTaps] of groupByKey(taps, (tap) => tap.date)) {
    const updatedPeople = dateTaps.map((tap) => {
      const person = getLoadedPerson(people, tap.userId);
      return { ...person, taps: [...person.taps, { ...tap, at: Date.parse(tap.serverTime) }] };
    });
    await settleFacts(tx, updatedPeople, { startDate: date, endDate: date });
  }
}

/**
 * Returns each submission's outcome, in order. They must be from different villages, because they
 * are judged at once and none sees the others.
 */
export async function processTaps(
  tx: Transaction,
  submissions: TapSubmission[],
): Promise<TapOutcome[]> {
  const userIds = submissions.map((submission) => submission.userId);
  // The statements run in order, so both reads see the state under the locks.
  const [, retriedTaps, people] = await Promise.all([
    lockUserVillages(tx, userIds),
    listTapsByClientIds(tx, submissions),
    loadSubmitters(tx, submissions),
  ]);
  const outcomes = await Promise.all(
    submissions.map(
      async (submission) =>
        retriedTaps.find((tap) => tap.userId === submission.userId) ??
        processNewTap(tx, submission, getLoadedPerson(people, submission.userId)),
    ),
  );
  const newTaps = outcomes.filter(
    (outcome): outcome is Tap => !(outcome instanceof ApiError || retriedTaps.includes(outcome)),
  );
  await settleNewTaps(tx, newTaps, people);
  return outcomes;
}
