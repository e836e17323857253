import type { PersonFacts } from '@tapak/core/rules/facts';
import { getVillage, resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import type { TapKind } from '@tapak/core/rules/tap';
import type { Instant, IsoDate } from '@tapak/core/time';
import type { Transaction } from '@tapak/server/context';
import { storeTap } from '@tapak/server/features/taps/store-tap';
import { moveCoordinates } from './coordinates';
import { createSeededRandom } from './random';
import { createUniqueCopy } from './selfies';

export interface TapSeed {
  date: IsoDate;
  kind: TapKind;
  at: Instant;
  clockSkewMs?: number;
}

export const NO_INTEGRITY_SIGNALS = {
  mocked: false,
  mockApps: [],
  rooted: false,
  emulator: false,
  signalUnreadable: false,
};

/** Stores a tap near the office at any time, without the refusal checks. The caller settles it. */
export async function seedTap(
  tx: Transaction,
  person: PersonFacts,
  portrait: Buffer,
  tap: TapSeed,
): Promise<void> {
  const { userId } = person;
  const { office } = getVillage(person, tap.date);
  if (!office) throw new Error(`userId ${userId} has no office on ${tap.date}`);

  const random = createSeededRandom(`${userId} ${tap.at}`);
  const request = {
    ...moveCoordinates(office, random.nextFraction() * 50 - 25, random.nextFraction() * 50 - 25),
    kind: tap.kind,
    accuracyM: random.nextInteger(5, 22),
    deviceTime: new Date(tap.at + (tap.clockSkewMs ?? 0)).toISOString(),
    deviceId: `phone-of-${userId}`,
    ...NO_INTEGRITY_SIGNALS,
  };
  await storeTap(
    { ...tx, now: () => new Date(tap.at) },
    { userId, request, arrivedAt: new Date(tap.at) },
    { bytes: createUniqueCopy(portrait), contentType: 'image/jpeg' },
    resolveDayFacts(person, tap.date),
    office,
  );
}
