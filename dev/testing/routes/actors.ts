import { seedRegion } from '../../sample/builders';
import { createEmptyRegency, createTestVillage } from '../test-regency';
import type { TestServer } from '../test-server';
import { createTestUser, type TestUser } from '../test-user';

type VillagePost = 'Official' | 'Secretary' | 'Head';

/**
 * Requests target the home village and the records of its Official `owner`. A name with no prefix
 * is in that village or above it, `sibling` is in another village of the sub-district, `distant`
 * is in another sub-district, and `foreign` is in another regency.
 */
type UserName =
  | 'owner'
  | 'colleague'
  | 'secretary'
  | 'head'
  | 'actingHead'
  | 'monitor'
  | 'admin'
  | 'temporaryPasswordAdmin'
  | 'deactivatedAdmin'
  | `sibling${VillagePost}`
  | `distant${VillagePost | 'Monitor'}`
  | `foreign${VillagePost | 'Monitor' | 'Admin'}`;
export type ActorName = UserName | 'signedOut';

export interface Organization {
  actors: Record<UserName, TestUser>;
  regencyId: string;
  subdistrictId: string;
  villageId: string;
  siblingVillageId: string;
  foreignVillageId: string;
}

export const OWNER_EMAIL = 'wulandari@desa.test';
export const HOME_VILLAGE_NAME = 'Kembangarum';

export function getActorToken({ actors }: Organization, name: ActorName): string | undefined {
  return name === 'signedOut' ? undefined : actors[name].token;
}

/** Two regencies whose first counted day is Friday 26 February 2027. */
export async function createOrganization(server: TestServer): Promise<Organization> {
  const { regencyId, admin } = await createEmptyRegency(server, '33.90');
  const foreignRegency = await createEmptyRegency(server, '33.91');
  server.setTime('2027-02-25 12:00');

  const createSubdistrict = (name: string, parentId: string): Promise<string> =>
    server.transact((tx) => seedRegion(tx, { type: 'subdistrict', name, parentId }));
  const subdistrictId = await createSubdistrict('Tanjung', regencyId);
  const distantSubdistrictId = await createSubdistrict('Lembah', regencyId);
  const foreignSubdistrictId = await createSubdistrict('Muara', foreignRegency.regencyId);

  const home = await createTestVillage(server, subdistrictId, { name: HOME_VILLAGE_NAME });
  const sibling = await createTestVillage(server, subdistrictId);
  const distant = await createTestVillage(server, distantSubdistrictId);
  const foreign = await createTestVillage(server, foreignSubdistrictId);

  const actors = {
    owner: await createTestUser(server, 'official', home.villageId, { email: OWNER_EMAIL }),
    colleague: home.official,
    secretary: home.secretary,
    head: home.head,
    actingHead: await createTestUser(server, 'official', home.villageId),
    monitor: await createTestUser(server, 'monitor', subdistrictId),
    admin,
    siblingOfficial: sibling.official,
    siblingSecretary: sibling.secretary,
    siblingHead: sibling.head,
    distantOfficial: distant.official,
    distantSecretary: distant.secretary,
    distantHead: distant.head,
    distantMonitor: await createTestUser(server, 'monitor', distantSubdistrictId),
    foreignOfficial: foreign.official,
    foreignSecretary: foreign.secretary,
    foreignHead: foreign.head,
    foreignMonitor: await createTestUser(server, 'monitor', foreignSubdistrictId),
    foreignAdmin: foreignRegency.admin,
    temporaryPasswordAdmin: await createTestUser(server, 'admin', regencyId),
    deactivatedAdmin: await createTestUser(server, 'admin', regencyId),
  };
  await admin.post(`/admin/users/${actors.deactivatedAdmin.id}/deactivate`, {}).expect(200);
  await server.db.query(`UPDATE users SET password_expires_at = '2027-03-10' WHERE id = $1`, [
    actors.temporaryPasswordAdmin.id,
  ]);

  return {
    actors,
    regencyId,
    subdistrictId,
    villageId: home.villageId,
    siblingVillageId: sibling.villageId,
    foreignVillageId: foreign.villageId,
  };
}
