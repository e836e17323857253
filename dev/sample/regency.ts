import { getMonth, type IsoDate } from '@tapak/core/time';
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
} from './builders';
import { moveCoordinates } from './coordinates';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins';
import { createPersonName, VILLAGE_POSTS } from './names';
import { createSeededRandom } from './random';

// Every name is invented, and no real regency has this code.
export const SAMPLE_REGENCY_CODE = '35.99';
const SUBDISTRICTS = [
  { name: 'Tanjung', villageNames: ['Sukamaju', 'Mekarsari', 'Sumber Agung'] },
  { name: 'Karangrejo', villageNames: ['Sidomulyo', 'Mekarsari', 'Wonoasri'] },
];
const LOGIN_VILLAGE_NAME = 'Sukamaju';
const REGENCY_CENTER = { lat: -7.4213, lng: 112.1874 };

type AccountSeed = Omit<NewAccount, 'id'>;

export async function seedAccounts(tx: Transaction, seeds: AccountSeed[]): Promise<void> {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const accounts = seeds.map((seed) => ({ ...seed, id: randomUUID(), passwordHash }));
  await insertAccounts(tx, accounts);
  await seedFirstSignIns(
    tx,
    accounts.map((account) => account.id),
  );
}

function listVillageStaff(regionId: string, code: string, hasLogins: boolean): AccountSeed[] {
  const random = createSeededRandom(code);
  return VILLAGE_POSTS.slice(0, hasLogins ? 10 : random.nextInteger(6, 8)).map((post, index) => {
    const login = hasLogins
      ? Object.values(SAMPLE_LOGINS).find(({ position }) => position === post.position)
      : undefined;
    const identity = login
      ? { ...login, email: `${login.employeeId}@example.org` }
      : {
          employeeId: `${code.replaceAll('.', '').slice(4)}${index + 1}`,
          fullName: createPersonName(random),
        };
    return { ...post, ...identity, regionId };
  });
}

/** Adds two sub-districts and their villages and staff, all starting on `startsOn`. */
export async function seedSampleVillages(
  tx: Transaction,
  regencyId: string,
  startsOn: IsoDate,
): Promise<void> {
  const random = createSeededRandom('sample regency');
  const accounts: AccountSeed[] = [];
  await seedDeductionRule(tx, regencyId, getMonth(startsOn), STANDARD_RATES);

  for (const [subdistrictIndex, { name, villageNames }] of SUBDISTRICTS.entries()) {
    const subdistrictCode = `${SAMPLE_REGENCY_CODE}.0${subdistrictIndex + 1}`;
    const parentId = await seedRegion(tx, {
      type: 'subdistrict',
      name,
      code: subdistrictCode,
      parentId: regencyId,
    });
    if (subdistrictIndex === 0)
      accounts.push({ ...SAMPLE_LOGINS.monitor, role: 'monitor', regionId: parentId });

    for (const [villageIndex, villageName] of villageNames.entries()) {
      const code = `${subdistrictCode}.200${villageIndex + 1}`;
      const pin = moveCoordinates(
        REGENCY_CENTER,
        random.nextInteger(-9000, 9000),
        random.nextInteger(-9000, 9000),
      );
      const villageId = await seedVillage(tx, {
        name: villageName,
        code,
        parentId,
        startsOn,
        office: { ...pin, radiusM: 100, timezone: 'Asia/Jakarta' },
        schedule: STANDARD_SCHEDULE,
      });
      const staff = listVillageStaff(villageId, code, villageName === LOGIN_VILLAGE_NAME);
      accounts.push(...staff.map((account) => ({ ...account, startsOn })));
    }
  }
  await seedAccounts(tx, accounts);
}
