import { STANDARD_RATES } from '../../../sample/builders';
import { TEST_JPEG } from '../../taps';
import { TEST_OFFICE_PIN } from '../../test-regency';
import { ADMIN, ALL_ADMINS } from '../actor-groups';
import { FUTURE_RANGE, HOURS, type Fixture } from '../fixture';
import type { RouteCase } from '../requests';

const SCHEDULE = { ...HOURS, name: 'Piket', workDays: [1, 5], graceMin: 5, dayHours: { 5: HOURS } };
const WITHDRAWAL = { withdrawn: true };

/** Regions and their dated settings. */
export function listSettingsCases({
  ids,
  villageId,
  newVillageId,
  subdistrictId,
}: Fixture): RouteCase[] {
  const regionId = villageId;
  const name = 'Sumber Rejeki';
  const village = { params: { id: villageId } };
  const schedule = { params: { id: ids.schedule } };
  const holiday = { params: { id: ids.holiday } };
  const rule = { params: { id: ids.rule } };
  const excuse = { ...FUTURE_RANGE, regionId, part: 'day' };
  return [
    ['GET /admin/regions', ALL_ADMINS],
    ['GET /admin/regions', ALL_ADMINS, { query: { parentId: subdistrictId } }],
    ['GET /admin/regions/:id', ADMIN, village],
    ['POST /admin/regions', ADMIN, { body: { type: 'village', name, parentId: subdistrictId } }],
    ['PATCH /admin/regions/:id', ADMIN, { ...village, body: { name } }],

    ['GET /admin/offices', ALL_ADMINS],
    ['GET /admin/offices', ALL_ADMINS, { query: { villageId } }],
    ['POST /admin/offices', ADMIN, { body: { ...TEST_OFFICE_PIN, villageId: newVillageId } }],
    ['PATCH /admin/offices/:id', ADMIN, { params: { id: ids.office }, body: { radiusM: 150 } }],

    ['GET /admin/schedules', ALL_ADMINS],
    ['GET /admin/schedules', ALL_ADMINS, { query: { villageId } }],
    ['GET /admin/schedules/:id', ADMIN, schedule],
    ['POST /admin/schedules', ADMIN, { body: { ...SCHEDULE, villageId } }],
    ['POST /admin/schedules/apply', ADMIN, { body: { ...SCHEDULE, regionIds: [regionId] } }],
    ['PATCH /admin/schedules/:id', ADMIN, { ...schedule, body: { graceMin: 15 } }],

    ['GET /admin/special-hours', ALL_ADMINS],
    ['GET /admin/special-hours', ALL_ADMINS, { query: { regionId } }],
    ['POST /admin/special-hours', ADMIN, { body: { ...FUTURE_RANGE, ...HOURS, regionId, name } }],
    [
      'PATCH /admin/special-hours/:id',
      ADMIN,
      { params: { id: ids.specialHours }, body: WITHDRAWAL },
    ],

    ['GET /admin/holidays', ALL_ADMINS],
    ['GET /admin/holidays', ALL_ADMINS, { query: { regionId } }],
    ['GET /admin/holidays/:id', ADMIN, holiday],
    ['POST /admin/holidays', ADMIN, { body: { regionId, name, date: '2027-04-05' } }],
    ['PATCH /admin/holidays/:id', ADMIN, { ...holiday, body: { name } }],

    ['GET /admin/deduction-rules', ALL_ADMINS],
    ['GET /admin/deduction-rules', ALL_ADMINS, { query: { regionId } }],
    ['GET /admin/deduction-rules/:id', ADMIN, rule],
    [
      'POST /admin/deduction-rules',
      ADMIN,
      { body: { ...STANDARD_RATES, regionId: subdistrictId } },
    ],
    ['PATCH /admin/deduction-rules/:id', ADMIN, { ...rule, body: { maxPctPerMonth: 20 } }],

    ['GET /admin/dispensations', ALL_ADMINS],
    ['GET /admin/dispensations', ALL_ADMINS, { query: { regionId } }],
    ['GET /admin/dispensations/preview', ADMIN, { query: excuse }],
    ['POST /admin/dispensations', ADMIN, { body: { ...excuse, reason: 'Menara seluler rusak' } }],
    [
      'PATCH /admin/dispensations/:id',
      ADMIN,
      { params: { id: ids.dispensation }, body: { part: 'in' } },
    ],

    ['GET /admin/settings', ALL_ADMINS],
    ['PATCH /admin/settings', ALL_ADMINS, { body: { allowedMockApps: ['com.example.maps'] } }],
    ['POST /admin/settings/logo', ALL_ADMINS, { files: [{ name: 'logo.jpg', bytes: TEST_JPEG }] }],
  ];
}
