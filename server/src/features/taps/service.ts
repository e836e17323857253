import type { Tap } from '@tapak/core/api/taps';
import { findLocationRefusal } from '@tapak/core/rules/geofence';
import { getVillage, resolveTapDays } from '@tapak/core/rules/resolve-facts';
import { findDayRefusal, selectTapDay } from '@tapak/core/rules/tap';
import { ApiError, createFieldError } from '../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import { validateImage } from '../../records/images';
import { lockUserVillages } from '../../records/locks';
import { recordMockAttempt } from '../../records/security-events';
import { loadPersonFacts } from '../../records/settlement/load-facts';
import { getOpenRange, settleFacts } from '../../records/settlement/settle';
import { findTapByClientId } from './queries';
import { storeTap, type Selfie, type TapAttempt } from './store-tap';

async function decodeSelfie(bytes: Buffer | undefined): Promise<Selfie | ApiError> {
  if (!bytes) return createFieldError('selfie', 'required');
  try {
    return { bytes, contentType: await validateImage(bytes) };
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

/** Returns a refusal instead of throwing it, so that a mock attempt's security event commits. */
async function processTap(
  tx: Transaction,
  attempt: TapAttempt,
  selfie: Selfie | ApiError,
): Promise<Tap | ApiError> {
  const { userId, request, arrivedAt } = attempt;
  await lockUserVillages(tx, [userId]);
  const storedTap = request.clientId && (await findTapByClientId(tx, userId, request.clientId));
  if (storedTap) return storedTap;

  const at = arrivedAt.getTime();
  const person = await loadPersonFacts(tx, userId, getOpenRange(arrivedAt));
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

  const tap = await storeTap(tx, attempt, selfie, day, office);
  const taps = [...person.taps, { ...tap, at }];
  await settleFacts(tx, [{ ...person, taps }], { startDate: day.date, endDate: day.date });
  return tap;
}

/** Stores the tap, its selfie, its chain link and its day's record together, or nothing. */
export async function submitTap(
  context: ServerContext,
  attempt: TapAttempt,
  selfieBytes: Buffer | undefined,
): Promise<Tap> {
  // Decoding is the slowest step, so it runs before the village is locked. Its error is reported
  // last, because a mock attempt needs no selfie.
  const selfie = await decodeSelfie(selfieBytes);
  const outcome = await runTransaction(context, (tx) => processTap(tx, attempt, selfie));
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
