import { addDays, HOUR_MS, MINUTE_MS } from '@tapak/core/time';
import { runTransaction } from '@tapak/server/context';
import { reviewTap } from '@tapak/server/features/review/service';
import { submitTap } from '@tapak/server/features/taps/service';
import { recordMockAttempt } from '@tapak/server/records/security-events';
import { loadSampleActor, type SampleContext } from './context';
import { moveCoordinates } from './coordinates';
import { NO_INTEGRITY_SIGNALS } from './seed-tap';
import { createUniqueCopy, drawPortrait } from './selfies';

interface SampleOfficial {
  userId: string;
  employeeId: string;
  villageId: string;
  lat: number;
  lng: number;
  /** The phone of today's in-tap; null before that tap. */
  deviceId: string | null;
}

const UNCHECKED_DAY_COUNT = 7;
const MOCK_ATTEMPT_AGES_MIN = [41, 38];

/** The Officials due at work today, except the sample login, with the logins' village first. */
async function listDueOfficials({ context, today }: SampleContext): Promise<SampleOfficial[]> {
  const login = await loadSampleActor(context, 'official');
  return context.db.query<SampleOfficial>(
    `SELECT u.id AS user_id, u.employee_id, u.village_id, o.lat, o.lng, t.device_id
     FROM users_at($1) u
     JOIN offices o USING (village_id)
     JOIN daily_records d ON d.user_id = u.id AND d.date = $2
     LEFT JOIN taps t ON t.id = d.in_tap_id
     WHERE u.role = 'official' AND u.id <> $3 AND (d.status IS NULL OR t.id IS NOT NULL)
     ORDER BY u.village_id = $4 DESC, u.employee_id`,
    [context.clock.now(), today, login.id, login.villageId],
  );
}

/** One official taps in for a colleague, so both selfies from the phone show the same face. */
async function seedSharedDevice(
  { context }: SampleContext,
  officials: SampleOfficial[],
): Promise<void> {
  const absentee = officials.find((official) => official.deviceId === null);
  const phoneOwner = officials.find(
    (official) => official.deviceId !== null && official.villageId === absentee?.villageId,
  );
  if (!absentee || !phoneOwner?.deviceId) return;

  const arrivedAt = new Date(context.clock.now().getTime() - MINUTE_MS);
  const request = {
    ...moveCoordinates(absentee, 14),
    kind: 'in' as const,
    accuracyM: 9,
    deviceTime: arrivedAt.toISOString(),
    deviceId: phoneOwner.deviceId,
    ...NO_INTEGRITY_SIGNALS,
  };
  const selfie = createUniqueCopy(await drawPortrait(phoneOwner.employeeId));
  const { userId, villageId } = absentee;
  await submitTap(context, { userId, villageId, request, arrivedAt }, selfie);
}

async function seedMockAttempts(
  { context }: SampleContext,
  { userId, villageId, lat, lng }: SampleOfficial,
): Promise<void> {
  const report = { lat, lng, accuracyM: 1, mocked: true, mockApps: ['com.example.fakegps'] };
  await runTransaction(context, async (tx) => {
    for (const ageMin of MOCK_ATTEMPT_AGES_MIN) {
      const attemptedAt = new Date(tx.now().getTime() - ageMin * MINUTE_MS);
      await recordMockAttempt(
        { ...tx, now: () => attemptedAt },
        { userId, villageId, source: 'tap', report },
      );
    }
  });
}

/** Leaves only the last week's flags in the queue. */
async function checkOlderFlags({ context, today }: SampleContext): Promise<void> {
  const admin = await loadSampleActor(context, 'admin');
  const note = 'Sudah dikonfirmasi: jam HP belum disetel otomatis.';
  await runTransaction(context, async (tx) => {
    const taps = await tx.query<{ id: string; serverTime: string }>(
      `SELECT t.id, t.server_time FROM tap_flags f JOIN taps t ON t.id = f.tap_id
       WHERE f.flag = 'clock_skew' AND f.date < $1 ORDER BY t.server_time`,
      [addDays(today, -UNCHECKED_DAY_COUNT)],
    );
    for (const tap of taps) {
      const reviewedAt = new Date(Date.parse(tap.serverTime) + HOUR_MS);
      await reviewTap({ ...tx, now: () => reviewedAt }, admin, tap.id, { action: 'checked', note });
    }
  });
}

export async function seedSampleReviews(sample: SampleContext): Promise<void> {
  const officials = await listDueOfficials(sample);
  await checkOlderFlags(sample);
  await seedSharedDevice(sample, officials);
  if (officials[0]) await seedMockAttempts(sample, officials[0]);
}
