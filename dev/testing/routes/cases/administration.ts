import { ADMIN, ALL_ADMINS } from '../actor-groups';
import type { Fixture } from '../fixture';
import type { RouteCase } from '../requests';

const STAFF_FILE = {
  name: 'staff.csv',
  bytes: Buffer.from('nama,jabatan\nRina Lestari,Kaur Umum'),
};

/** Accounts, imports and onboarding. */
export function listAdministrationCases({ actors, ids, villageId }: Fixture): RouteCase[] {
  const regionId = villageId;
  const owner = { params: { id: actors.owner.id } };
  const proposalIds = [ids.pinProposal];
  const staffImport = { params: { kind: 'staff' }, files: [STAFF_FILE] };
  return [
    ['GET /admin/status', ALL_ADMINS],
    ['GET /admin/audit', ALL_ADMINS],
    ['GET /admin/audit', ALL_ADMINS, { query: { entityId: actors.owner.id } }],
    ['GET /admin/blocked-applications', ALL_ADMINS],

    ['GET /admin/users', ALL_ADMINS],
    ['GET /admin/users', ADMIN, { query: { regionId } }],
    ['POST /admin/users', ADMIN, { body: { villageId, fullName: 'Rina', position: 'Kaur Umum' } }],
    ['PATCH /admin/users/:id', ADMIN, { ...owner, body: { fullName: 'Wulan' } }],
    ['POST /admin/users/:id/withdraw-changes', ADMIN, owner],
    ['POST /admin/users/:id/deactivate', ADMIN, owner],
    ['POST /admin/users/:id/reactivate', ADMIN, { params: { id: actors.deactivatedAdmin.id } }],

    ['GET /admin/imports/:kind/template', ALL_ADMINS, { params: { kind: 'offices' } }],
    ['POST /admin/imports/:kind', ADMIN, { ...staffImport, body: { villageId, commit: true } }],
    ['GET /admin/slips', ADMIN, { query: { regionId } }],
    ['POST /admin/slips', ADMIN, { body: { regionId, userIds: [actors.owner.id] } }],
    ['GET /admin/pin-proposals', ALL_ADMINS],
    ['POST /admin/pin-proposals/approve', ADMIN, { body: { proposalIds } }],
    ['POST /admin/pin-proposals/reject', ADMIN, { body: { proposalIds, comment: 'Bukan kantor' } }],
    ['GET /admin/readiness', ALL_ADMINS],
    ['GET /admin/readiness/:check', ALL_ADMINS, { params: { check: 'pin' } }],
    ['POST /admin/offices/start', ADMIN, { body: { regionId, startsOn: '2027-04-01' } }],
  ];
}
