import type { DeductionRates } from '@tapak/core/rules/recap';
import type { ScheduleTerms } from '@tapak/core/rules/shift';
import type { TimeZone } from '@tapak/core/time';
import {
  seedDeductionRule,
  seedRegion,
  seedVillage,
  STANDARD_RATES,
  STANDARD_SCHEDULE,
} from '../sample/builders';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';

/** Where every test village has its office. */
export const TEST_OFFICE_PIN = { lat: -7.1203, lng: 112.4156 };

export interface TestVillageOptions {
  name?: string;
  timezone?: TimeZone;
  radiusM?: number;
  schedule?: Partial<ScheduleTerms>;
}

export interface TestVillage {
  villageId: string;
  head: TestUser;
  secretary: TestUser;
  official: TestUser;
}

export interface TestRegencyOptions extends TestVillageOptions {
  /** Null is a regency with no deduction rule. */
  rates?: DeductionRates | null;
}

export interface TestRegency extends TestVillage {
  regencyId: string;
  subdistrictId: string;
  monitor: TestUser;
  admin: TestUser;
}

/** A village that starts on 1 February 2027, with a Head, a Secretary and one Official. */
export async function createTestVillage(
  server: TestServer,
  subdistrictId: string,
  options: TestVillageOptions = {},
): Promise<TestVillage> {
  const { name = 'Sukamaju', timezone = 'Asia/Jakarta', radiusM = 100 } = options;
  const villageId = await server.transact((tx) =>
    seedVillage(tx, {
      name,
      parentId: subdistrictId,
      office: { ...TEST_OFFICE_PIN, radiusM, timezone },
      schedule: { ...STANDARD_SCHEDULE, ...options.schedule },
      startsOn: '2027-02-01',
    }),
  );
  return {
    villageId,
    head: await createTestUser(server, 'head', villageId),
    secretary: await createTestUser(server, 'secretary', villageId),
    official: await createTestUser(server, 'official', villageId),
  };
}

/** A regency with only its Administrator. Sets the clock to Sunday 31 January 2027, 12:00 WIB. */
export async function createEmptyRegency(
  server: TestServer,
  code?: string,
): Promise<Pick<TestRegency, 'regencyId' | 'admin'>> {
  server.setTime('2027-01-31 12:00');
  const regencyId = await server.transact((tx) =>
    seedRegion(tx, { type: 'regency', name: 'Wanasari', code }),
  );
  return { regencyId, admin: await createTestUser(server, 'admin', regencyId) };
}

/**
 * A regency with one sub-district, one village and a user in each role. February 2027 begins on a
 * Monday and has 20 work days: 08:00 to 16:00, grace 10, radius 100 m, and `STANDARD_RATES`.
 * Each test creates its own, so the tests of one file can share a server.
 */
export async function createTestRegency(
  server: TestServer,
  options: TestRegencyOptions = {},
): Promise<TestRegency> {
  const { regencyId, admin } = await createEmptyRegency(server);
  const { rates = STANDARD_RATES } = options;
  if (rates) await seedDeductionRule(server.db, regencyId, '2027-01', rates);
  const subdistrictId = await server.transact((tx) =>
    seedRegion(tx, { type: 'subdistrict', name: 'Tanjung', parentId: regencyId }),
  );
  return {
    regencyId,
    subdistrictId,
    admin,
    monitor: await createTestUser(server, 'monitor', subdistrictId),
    ...(await createTestVillage(server, subdistrictId, options)),
  };
}
