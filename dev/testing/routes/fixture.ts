import { seedRegion, STANDARD_RATES } from '../../sample/builders';
import { approveAtBothTiers, createLeave, sendDecision, TEST_PDF } from '../applications';
import { receiveResetCode } from '../notifications';
import { finaliseReport, sendReopen } from '../reports';
import { sendTap, TEST_JPEG } from '../taps';
import { TEST_OFFICE_PIN } from '../test-regency';
import type { TestServer } from '../test-server';
import { createTestUser, type TestUser } from '../test-user';
import type { Test } from 'supertest';
import { createOrganization, OWNER_EMAIL, type Organization } from './actors';

/** The id or key of each record, by a name that says what it is. */
type RecordIds = Record<string, string>;

export interface Fixture extends Organization {
  ids: RecordIds;
  logoKey: string;
  /** A village with no office and no approver. */
  newVillageId: string;
  /** The owner's mailed code. */
  resetCode: string;
}

export const TODAY = '2027-03-01';
export const THIS_MONTH = '2027-03';
export const LAST_MONTH = '2027-02';
export const FUTURE_RANGE = { startDate: '2027-04-05', endDate: '2027-04-06' };
export const HOURS = { startTime: '07:30', endTime: '15:00' };
export const LOCATION_FIX = { ...TEST_OFFICE_PIN, accuracyM: 10, mocked: false };
export const OWNER_CLIENT_ID = '5f0c7f0e-3b1a-4c55-9d53-0a6f3f1f8c21';
export const OWNER_REASON = 'Kontrol kehamilan di puskesmas';
export const OWNER_DETAILS = {
  fullName: 'Wulandari Prameswari',
  nik: '3390014107900001',
  phone: '081355501234',
  address: 'Gang Kenanga 17',
};

async function fetchId(request: Test): Promise<string> {
  return (await request.expect(200)).body.id;
}

async function fetchFirstItemId(request: Test): Promise<string> {
  return (await request.expect(200)).body.items[0].id;
}

/** February is reopened in the home village, and final in its sibling. */
async function createReports({
  actors,
  villageId,
  siblingVillageId,
}: Organization): Promise<RecordIds> {
  const { head, siblingHead, admin } = actors;
  const finalReport = await finaliseReport(head, villageId);
  await sendReopen(admin, { villageId }).expect(200);
  await finaliseReport(siblingHead, siblingVillageId);
  return {
    finalReport: finalReport.id,
    recapExport: await fetchId(head.post('/exports', { month: LAST_MONTH, format: 'xlsx' })),
    registerExport: await fetchId(head.post('/exports/register', { format: 'xlsx' })),
  };
}

async function createOwnerRecords(
  server: TestServer,
  { actors }: Organization,
): Promise<RecordIds> {
  const { owner, secretary } = actors;
  const fields = { reason: OWNER_REASON, clientId: OWNER_CLIENT_ID };
  const pendingLeave = await createLeave(
    owner,
    { ...fields, startDate: '2027-03-08', endDate: '2027-03-09' },
    [TEST_PDF],
  );
  const approvedLeave = await createLeave(owner, {
    reason: OWNER_REASON,
    startDate: '2027-03-15',
    endDate: '2027-03-19',
  });
  await approveAtBothTiers(actors, approvedLeave.id);
  const correctionAwaitingHead = await fetchId(
    owner.post('/corrections').field({ date: TODAY, part: 'out', reason: OWNER_REASON }),
  );
  // A comment can repeat the reason, so it is as private.
  await sendDecision(secretary, correctionAwaitingHead, 'approved', OWNER_REASON).expect(200);

  await sendTap(server, owner, 'in', { fields: { mocked: true } });
  const { body: tap } = await sendTap(server, owner, 'in', {
    fields: { clientId: OWNER_CLIENT_ID, rooted: true },
  }).expect(200);
  return {
    pendingLeave: pendingLeave.id,
    attachment: String(pendingLeave.attachmentKeys[0]),
    approvedLeave: approvedLeave.id,
    correctionAwaitingHead,
    flaggedTap: String(tap.id),
    selfie: String(tap.selfieKey),
    securityEvent: await fetchFirstItemId(secretary.get('/security-events')),
    notification: await fetchFirstItemId(owner.get('/notifications')),
  };
}

async function createSettings(
  admin: TestUser,
  head: TestUser,
  villageId: string,
): Promise<RecordIds> {
  const regionId = villageId;
  const range = { startDate: '2027-03-22', endDate: '2027-03-23' };
  const excuse = { ...range, part: 'day', reason: 'Banjir di kantor desa' };
  return {
    office: await fetchFirstItemId(admin.get(`/admin/offices?villageId=${villageId}`)),
    schedule: await fetchFirstItemId(admin.get(`/admin/schedules?villageId=${villageId}`)),
    specialHours: await fetchId(
      admin.post('/admin/special-hours', { regionId, name: 'Ramadan', ...range, ...HOURS }),
    ),
    holiday: await fetchId(
      admin.post('/admin/holidays', { regionId, date: '2027-03-25', name: 'Bersih Desa' }),
    ),
    rule: await fetchId(admin.post('/admin/deduction-rules', { regionId, ...STANDARD_RATES })),
    dispensation: await fetchId(admin.post('/admin/dispensations', { regionId, ...excuse })),
    pinProposal: await fetchId(head.post('/pin-proposals', LOCATION_FIX)),
  };
}

/** Gives each paged list a second item, and so a real cursor to mutate. */
async function createSecondListItems(
  server: TestServer,
  { actors, villageId, siblingVillageId, subdistrictId }: Organization,
): Promise<void> {
  const official = await createTestUser(server, 'official', villageId);
  await createLeave(official, FUTURE_RANGE);
  await sendTap(server, official, 'in', { fields: { mocked: true } });
  await sendTap(server, official, 'in', { fields: { rooted: true } }).expect(200);
  await createSettings(actors.admin, actors.siblingHead, siblingVillageId);
  await createNewVillage(server, subdistrictId, 'Mekarjaya');
}

/** Its one Official has applied for leave, which nobody can decide. */
async function createNewVillage(
  server: TestServer,
  parentId: string,
  name: string,
): Promise<string> {
  const villageId = await server.transact((tx) =>
    seedRegion(tx, { type: 'village', name, parentId }),
  );
  await createLeave(await createTestUser(server, 'official', villageId), FUTURE_RANGE);
  return villageId;
}

/** One record of every kind in the home village, on Monday 1 March 2027 at 08:00. */
export async function createFixture(server: TestServer): Promise<Fixture> {
  const organization = await createOrganization(server);
  const { villageId } = organization;
  const { admin, head, actingHead, owner } = organization.actors;
  await admin.patch(`/people/${owner.id}`, OWNER_DETAILS).expect(200);
  const februaryLeave = await createLeave(owner, {
    reason: OWNER_REASON,
    startDate: '2027-02-26',
    endDate: '2027-02-26',
  });
  await approveAtBothTiers(organization.actors, februaryLeave.id);
  await server.advanceTo(`${TODAY} 08:00`);

  const term = { tier: 'head', userId: actingHead.id, startDate: TODAY, endDate: TODAY };
  const ids = {
    ...(await createReports(organization)),
    ...(await createOwnerRecords(server, organization)),
    ...(await createSettings(admin, head, villageId)),
    actingTerm: await fetchId(head.post('/acting-approvers', { villageId, ...term })),
  };
  await createSecondListItems(server, organization);
  await admin
    .patch(`/admin/users/${owner.id}`, { position: 'Kaur Umum', effectiveFrom: '2027-05-01' })
    .expect(200);
  const logo = await admin.post('/admin/settings/logo').attach('logo', TEST_JPEG, 'logo.jpg');
  await owner.post('/auth/password-reset/code', { identifier: OWNER_EMAIL }).expect(204);
  return {
    ...organization,
    ids,
    logoKey: String(logo.body.logoKey),
    newVillageId: await createNewVillage(server, organization.subdistrictId, 'Mekarsari'),
    resetCode: await receiveResetCode(server, OWNER_EMAIL),
  };
}
