import type { Role } from '@tapak/core/rules/scope';
import type { ScheduleTerms } from '@tapak/core/rules/shift';
import { addDays, getLocalDate, getMonth, type TimeZone } from '@tapak/core/time';
import type { Transaction } from '@tapak/server/context';
import { insertAccounts, type NewAccount } from '@tapak/server/records/accounts';
import { hashPassword } from '@tapak/server/records/passwords';
import { randomUUID } from 'node:crypto';
import {
  seedDeductionRule,
  seedFirstSignIns,
  seedRegion,
  seedVillage,
  STANDARD_RATES,
  STANDARD_SCHEDULE,
} from '../sample/builders';
import { SAMPLE_PASSWORD } from '../sample/logins';
import { createPersonName, VILLAGE_POSTS } from '../sample/names';
import { createSeededRandom } from '../sample/random';
import { TEST_OFFICE_PIN } from './test-regency';

export interface LargeRegencyOptions {
  villageCount: number;
  staffCount: number;
  seed?: string;
  timezone?: TimeZone;
  /** By default every day is a work day, so that a test can run on any real date. */
  schedule?: ScheduleTerms;
}

export interface SignedInAccount extends NewAccount {
  token: string;
}

export interface LargeRegency {
  regencyId: string;
  subdistrictIds: string[];
  villageIds: string[];
  admin: SignedInAccount;
  monitors: SignedInAccount[];
  /** Consecutive entries are in different villages. */
  staff: SignedInAccount[];
}

export const VILLAGES_PER_SUBDISTRICT = 32;
const DAILY_SCHEDULE = { ...STANDARD_SCHEDULE, workDays: [1, 2, 3, 4, 5, 6, 7] };

/** The sessions are valid by the real clock, which the built server uses. */
async function seedSessions(tx: Transaction, accounts: SignedInAccount[]): Promise<void> {
  const userIds = accounts.map((account) => account.id);
  await seedFirstSignIns(tx, userIds);
  await tx.query(
    `INSERT INTO sessions (token_hash, user_id, created_at, last_used_at)
     SELECT sha256(convert_to(token, 'UTF8')), id, now(), now()
     FROM unnest($1::uuid[], $2::text[]) AS account(id, token)`,
    [userIds, accounts.map((account) => account.token)],
  );
}

/** A regency whose villages start on the day after `tx.now()`. */
export async function seedLargeRegency(
  tx: Transaction,
  options: LargeRegencyOptions,
): Promise<LargeRegency> {
  const random = createSeededRandom(options.seed ?? '1');
  const { timezone = 'Asia/Jakarta', schedule = DAILY_SCHEDULE } = options;
  const startsOn = addDays(getLocalDate(tx.now().getTime(), timezone), 1);
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const createAccount = (regionId: string, role: Role, position: string): SignedInAccount => {
    const id = randomUUID();
    const fullName = createPersonName(random);
    return {
      id,
      regionId,
      role,
      position,
      fullName,
      passwordHash,
      employeeId: id.slice(-12),
      token: randomUUID(),
    };
  };

  const regencyId = await seedRegion(tx, { type: 'regency', name: 'Wanasari' });
  await seedDeductionRule(tx, regencyId, getMonth(startsOn), STANDARD_RATES);
  const subdistrictIds: string[] = [];
  const villageIds: string[] = [];
  for (let index = 0; index < options.villageCount; index += 1) {
    if (index % VILLAGES_PER_SUBDISTRICT === 0) {
      const name = `Tanjung ${subdistrictIds.length + 1}`;
      subdistrictIds.push(await seedRegion(tx, { type: 'subdistrict', name, parentId: regencyId }));
    }
    const villageId = await seedVillage(tx, {
      name: `Sukamaju ${index + 1}`,
      parentId: subdistrictIds.at(-1),
      office: { ...TEST_OFFICE_PIN, radiusM: 100, timezone },
      schedule,
      startsOn,
    });
    villageIds.push(villageId);
  }

  const admin = createAccount(regencyId, 'admin', 'Admin Kabupaten');
  const monitors = subdistrictIds.map((id) => createAccount(id, 'monitor', 'Pemantau Kecamatan'));
  const staff = VILLAGE_POSTS.flatMap(({ role, position }) =>
    villageIds.map((id) => createAccount(id, role, position)),
  ).slice(0, options.staffCount);
  await insertAccounts(tx, [admin, ...monitors, ...staff]);
  await seedSessions(tx, [admin, ...monitors, ...staff]);
  return { regencyId, subdistrictIds, villageIds, admin, monitors, staff };
}
