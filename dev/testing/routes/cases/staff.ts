import { TEST_PDF } from '../../applications';
import { TEST_JPEG } from '../../taps';
import {
  ALL_ADMINS,
  ALL_APPROVERS,
  ALL_STAFF,
  ALL_USERS,
  HEADS,
  HOME_REGENCY,
  IN_SCOPE_ACTORS,
  MANAGERS,
  SUPERVISORS,
} from '../actor-groups';
import {
  FUTURE_RANGE,
  LAST_MONTH,
  LOCATION_FIX,
  OWNER_CLIENT_ID,
  THIS_MONTH,
  TODAY,
  type Fixture,
} from '../fixture';
import type { RouteCase } from '../requests';

// With the owner's clientId, which must not return the owner's record to anyone else.
const NEW_TAP = {
  body: {
    ...LOCATION_FIX,
    kind: 'in',
    deviceTime: `${TODAY}T01:00:00Z`,
    clientId: OWNER_CLIENT_ID,
  },
  files: [{ name: 'selfie.jpg', bytes: TEST_JPEG }],
};
const NEW_LEAVE = { ...FUTURE_RANGE, type: 'sick', reason: 'Demam sejak kemarin' };
const NEW_CORRECTION = { date: TODAY, part: 'in', reason: 'Tidak ada sinyal' };
const APPROVAL = { decision: 'approved' };

/** Attendance, applications and personnel records. */
export function listStaffCases({ actors, ids, villageId, logoKey }: Fixture): RouteCase[] {
  const userId = actors.owner.id;
  const owner = { params: { id: userId } };
  const selfie = { params: { key: ids.selfie } };
  const leave = { params: { id: ids.pendingLeave } };
  const approvedLeave = { params: { id: ids.approvedLeave } };
  const correction = { params: { id: ids.correctionAwaitingHead } };
  const files = [{ ...TEST_PDF, name: 'lampiran.pdf' }];
  const term = { ...FUTURE_RANGE, villageId, userId };
  const logoReaders = ALL_USERS.filter((name) => HOME_REGENCY.includes(name));
  return [
    ['POST /taps', ALL_STAFF, NEW_TAP],
    ['GET /schedule', ALL_STAFF],
    ['GET /reminders', ALL_STAFF],
    ['GET /work-days', ALL_STAFF, { query: FUTURE_RANGE }],
    ['GET /history', IN_SCOPE_ACTORS, { query: { userId, month: THIS_MONTH } }],
    ['GET /history', IN_SCOPE_ACTORS, { query: { userId, month: LAST_MONTH } }],

    ['GET /media/:key', ['owner', ...SUPERVISORS], selfie],
    ['GET /media/:key', ['owner', ...SUPERVISORS], { ...selfie, query: { size: 'thumbnail' } }],
    ['GET /media/:key', ['owner', ...MANAGERS], { params: { key: ids.attachment } }],
    ['GET /media/:key', logoReaders, { params: { key: logoKey } }],

    ['POST /leave', ALL_STAFF, { body: NEW_LEAVE, files }],
    ['POST /leave', ALL_STAFF, { body: { ...NEW_LEAVE, clientId: OWNER_CLIENT_ID }, files }],
    ['GET /leave', [...ALL_STAFF, ...ALL_ADMINS]],
    ['GET /leave', MANAGERS, { query: { villageId } }],
    ['GET /leave/:id', ['owner', ...SUPERVISORS], leave],
    ['POST /leave/:id/cancel', ['owner'], leave],
    ['POST /leave/:id/decision', ['secretary'], { ...leave, body: APPROVAL }],
    ['POST /leave/:id/end', HEADS, { ...approvedLeave, body: { resumesOn: '2027-03-17' } }],
    ['POST /corrections', ALL_STAFF, { body: NEW_CORRECTION, files }],
    ['GET /corrections/:id', ['owner', ...SUPERVISORS], correction],
    ['POST /corrections/:id/cancel', ['owner'], correction],
    // The Secretary has already decided, so their second decision is a conflict.
    [
      'POST /corrections/:id/decision',
      HEADS,
      { ...correction, body: APPROVAL },
      { secretary: 409 },
    ],
    ['GET /approvals', ALL_APPROVERS],

    ['GET /acting-approvers', MANAGERS, { query: { villageId } }],
    ['POST /acting-approvers', ['head', 'admin'], { body: { ...term, tier: 'head' } }],
    ['POST /acting-approvers', ['secretary', 'admin'], { body: { ...term, tier: 'secretary' } }],
    ['POST /acting-approvers/:id/end', ['head', 'admin'], { params: { id: ids.actingTerm } }],

    ['GET /people', ALL_USERS],
    ['GET /people', IN_SCOPE_ACTORS, { query: { regionId: villageId } }],
    ['GET /people/:id', ['owner', ...SUPERVISORS], owner],
    ['PATCH /people/:id', MANAGERS, { ...owner, body: { birthPlace: 'Lamongan' } }],
    ['POST /people/:id/reset-password', MANAGERS, owner],
    ['POST /people/:id/reset-password', ['admin'], { params: { id: actors.secretary.id } }],
  ];
}
