import type { User } from '@tapak/core/api/auth';
import { splitIntoBatches } from '@tapak/core/batches';
import type { DayFacts } from '@tapak/core/rules/day';
import type { DateRange } from '@tapak/core/rules/facts';
import { resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import { listDates, MINUTE_MS } from '@tapak/core/time';
import { runTransaction, type ServerContext, type Transaction } from '@tapak/server/context';
import { listVillageIds } from '@tapak/server/records/scope';
import { loadPersonFacts } from '@tapak/server/records/settlement/load-facts';
import { settleVillages } from '@tapak/server/records/settlement/settle';
import { SAMPLE_LOGINS } from './logins';
import { createSeededRandom } from './random';
import { seedTap, type TapSeed } from './seed-tap';
import { drawPortrait } from './selfies';

const PROBABILITIES = {
  absent: 0.035,
  late: 0.09,
  early: 0.03,
  missingOut: 0.015,
  clockSkew: 0.01,
};
const LOGIN_EMPLOYEE_IDS = Object.values(SAMPLE_LOGINS).map((login) => login.employeeId);

/** The taps that one sample person makes on one day, less those already stored. */
function planTaps(employeeId: string, day: DayFacts): TapSeed[] {
  const { date, shift } = day;
  if (!shift || day.holidayName || day.leaveType || day.outTap) return [];

  // Some people are more punctual than others.
  const probabilityFactor = 0.3 + 1.7 * createSeededRandom(employeeId).nextFraction();
  const random = createSeededRandom(`${employeeId} ${date}`);
  const drawEvent = (probability: number): boolean =>
    random.nextFraction() < probability * probabilityFactor;
  if (drawEvent(PROBABILITIES.absent) && !day.inTap) return [];

  const inOffsetMin = drawEvent(PROBABILITIES.late)
    ? random.nextInteger(12, 55)
    : random.nextInteger(-35, 4);
  const outOffsetMin = drawEvent(PROBABILITIES.early)
    ? random.nextInteger(-90, -10)
    : random.nextInteger(0, 25);
  const clockSkewMs = drawEvent(PROBABILITIES.clockSkew) ? -18 * MINUTE_MS : 0;
  const inAt = day.inTap?.at ?? shift.startsAt + inOffsetMin * MINUTE_MS;
  const outAt = shift.endsAt + outOffsetMin * MINUTE_MS;

  const taps: TapSeed[] = day.inTap ? [] : [{ date, kind: 'in', at: inAt, clockSkewMs }];
  if (!drawEvent(PROBABILITIES.missingOut) && outAt > inAt)
    taps.push({ date, kind: 'out', at: outAt });
  return taps;
}

async function fillPersonHistory(tx: Transaction, user: User, range: DateRange): Promise<void> {
  const person = await loadPersonFacts(tx, user.id, range);
  // Whoever tries the app makes today's taps of the sample logins.
  const dates = listDates(range.startDate, range.endDate).filter(
    (date) => date < range.endDate || !LOGIN_EMPLOYEE_IDS.includes(user.employeeId),
  );
  const taps = dates
    .flatMap((date) => planTaps(user.employeeId, resolveDayFacts(person, date)))
    .filter((tap) => tap.at < tx.now().getTime() - MINUTE_MS);
  if (taps.length === 0) return;

  const portrait = await drawPortrait(user.employeeId);
  for (const tap of taps) await seedTap(tx, person, portrait, tap);
}

/** Adds believable taps over `range`, which ends today, for everyone who has signed in. */
export async function fillHistory(
  context: ServerContext,
  regencyId: string,
  range: DateRange,
): Promise<void> {
  const fillVillage = (villageId: string): Promise<void> =>
    runTransaction(context, async (tx) => {
      const staff = await tx.query<User>(
        `SELECT u.* FROM users_at($2) u JOIN users account USING (id)
         WHERE u.village_id = $1 AND u.active AND account.first_sign_in_at IS NOT NULL`,
        [villageId, tx.now()],
      );
      for (const user of staff) await fillPersonHistory(tx, user, range);
      await settleVillages(tx, [villageId], range);
    });
  for (const batch of splitIntoBatches(await listVillageIds(context.db, regencyId), 6)) {
    await Promise.all(batch.map(fillVillage));
  }
}
