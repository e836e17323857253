import type { ActorName } from '../actors';
import { FUTURE_RANGE, HOURS, type Fixture } from '../fixture';
import type { RouteCase } from '../requests';

const NOBODY: ActorName[] = [];

/** Writes to a record in the sender's scope that name a second record, or a field, outside it. */
export function listCrossScopeCases(fixture: Fixture): RouteCase[] {
  const { actors, ids, villageId, siblingVillageId, foreignVillageId } = fixture;
  const owner = { params: { id: actors.owner.id } };
  const foreignVillage = { body: { villageId: foreignVillageId } };
  const foreignRegion = { body: { regionId: foreignVillageId } };
  const foreignUser = { params: { id: actors.foreignOfficial.id } };
  const slips = { regionId: villageId, userIds: [actors.foreignOfficial.id] };
  const term = { ...FUTURE_RANGE, villageId, tier: 'head', userId: actors.siblingOfficial.id };
  const schedule = { ...HOURS, name: 'Piket', workDays: [1], graceMin: 5 };
  const regionIds = [villageId, foreignVillageId];
  const accountChanges = [
    { role: 'admin' },
    { villageId: siblingVillageId },
    { scheduleId: ids.schedule },
    { email: 'lain@desa.test' },
    { employeeId: 'lain-001' },
  ];
  return [
    ['PATCH /admin/users/:id', NOBODY, { ...owner, ...foreignVillage }],
    ['PATCH /admin/users/:id', NOBODY, { ...foreignUser, body: { scheduleId: ids.schedule } }],
    ['POST /admin/slips', NOBODY, { body: slips }],
    ['POST /acting-approvers', NOBODY, { body: term }],
    ['POST /admin/schedules/apply', NOBODY, { body: { ...schedule, regionIds } }],
    ['PATCH /admin/holidays/:id', NOBODY, { params: { id: ids.holiday }, ...foreignRegion }],
    [
      'PATCH /admin/dispensations/:id',
      NOBODY,
      { params: { id: ids.dispensation }, ...foreignRegion },
    ],
    ['PATCH /admin/offices/:id', NOBODY, { params: { id: ids.office }, ...foreignVillage }],
    ['PATCH /admin/schedules/:id', NOBODY, { params: { id: ids.schedule }, ...foreignVillage }],
    ['PATCH /admin/deduction-rules/:id', NOBODY, { params: { id: ids.rule }, ...foreignRegion }],
    ['PATCH /admin/settings', NOBODY, { body: { logoKey: ids.selfie } }],
    ...accountChanges.map((body): RouteCase => ['PATCH /people/:id', NOBODY, { ...owner, body }]),
  ];
}
