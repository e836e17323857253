import {
  ADMIN,
  ALL_APPROVERS,
  ALL_SUPERVISORS,
  HEADS,
  MANAGERS,
  SUPERVISORS,
} from '../actor-groups';
import { LAST_MONTH, LOCATION_FIX, THIS_MONTH, type Fixture } from '../fixture';
import type { RouteCase } from '../requests';

/** Routes that read the region in `regionId`, or else the sender's own. */
const REGION_QUERIES = {
  'GET /dashboard': { month: LAST_MONTH },
  'GET /dashboard/today': { category: 'present' },
  'GET /dashboard/villages': {},
  'GET /review/summary': { month: THIS_MONTH },
  'GET /review/flagged-taps': { month: THIS_MONTH },
  'GET /review/mock-attempts': { month: THIS_MONTH },
  'GET /security-events': {},
  'GET /reports': { month: LAST_MONTH },
};

/** Dashboards, review and reports. */
export function listSupervisionCases({
  actors,
  ids,
  villageId,
  siblingVillageId,
  subdistrictId,
  regencyId,
}: Fixture): RouteCase[] {
  const villageMonth = { villageId, month: LAST_MONTH };
  const recap = { month: LAST_MONTH, format: 'xlsx' };
  const tap = { params: { id: ids.flaggedTap } };
  const note = 'Foto bukan wajah pegawai';
  const reopening = { villageId: siblingVillageId, month: LAST_MONTH, reason: 'Ada surat susulan' };
  return [
    ...Object.entries(REGION_QUERIES).flatMap(([routeName, query]): RouteCase[] => [
      [routeName, ALL_SUPERVISORS, { query }],
      [routeName, SUPERVISORS, { query: { ...query, regionId: villageId } }],
      [routeName, ['monitor', 'admin'], { query: { ...query, regionId: subdistrictId } }],
      [routeName, ADMIN, { query: { ...query, regionId: regencyId } }],
    ]),
    ['GET /dashboard/matrix', SUPERVISORS, { query: villageMonth }],

    ['GET /review/selfies', SUPERVISORS, { query: { villageId } }],
    ['GET /review/taps/:id', SUPERVISORS, tap],
    ['POST /taps/:id/reviews', MANAGERS, { ...tap, body: { action: 'checked', note } }],
    [
      'POST /taps/:id/reviews',
      [...HEADS, 'admin'],
      { ...tap, body: { action: 'disallowed', note } },
    ],
    ['GET /security-events', ALL_SUPERVISORS, { query: { userId: actors.owner.id } }],
    [
      'POST /security-events/:id/check',
      MANAGERS,
      { params: { id: ids.securityEvent }, body: { note } },
    ],
    ['POST /pin-proposals', ALL_APPROVERS, { body: LOCATION_FIX }],
    ['GET /pin-proposals/latest', ALL_APPROVERS],

    ['POST /exports', SUPERVISORS, { body: { ...recap, regionId: villageId } }],
    ['POST /exports', ADMIN, { body: { ...recap, regionId: regencyId } }],
    ['POST /exports/register', SUPERVISORS, { body: { format: 'xlsx', regionId: villageId } }],
    ['GET /exports/:id', SUPERVISORS, { params: { id: ids.recapExport } }],
    ['GET /exports/:id/file', SUPERVISORS, { params: { id: ids.recapExport } }],
    ['GET /exports/:id/file', SUPERVISORS, { params: { id: ids.registerExport } }],

    ['GET /reports/village', SUPERVISORS, { query: villageMonth }],
    ['POST /reports/finalise', HEADS, { body: villageMonth }],
    ['POST /admin/reports/reopen', ADMIN, { body: reopening }],
    ['GET /reports/final/:id', SUPERVISORS, { params: { id: ids.finalReport } }],
    [
      'GET /reports/final/:id/:format',
      SUPERVISORS,
      { params: { id: ids.finalReport, format: 'pdf' } },
    ],
    [
      'GET /reports/final/:id/:format',
      SUPERVISORS,
      { params: { id: ids.finalReport, format: 'xlsx' } },
    ],
  ];
}
