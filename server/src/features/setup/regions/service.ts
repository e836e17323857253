import type { NewRegion, Region, RegionChange, RegionDetail } from '@tapak/core/api/regions';
import { parseRegionCode } from '@tapak/core/region-code';
import type { RegionType } from '@tapak/core/rules/scope';
import { randomUUID } from 'node:crypto';
import { createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertFieldUnchanged } from '../../../input-checks';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { insertRegions } from '../../../records/settings/store-regions';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { createAuditRecorder } from '../audit-recorder';
import { updateDescendantCodes } from './descendant-codes';
import { loadRegionDetail, updateRegionRow } from './queries';

const PARENT_TYPES: Record<RegionType, RegionType | undefined> = {
  regency: undefined,
  subdistrict: 'regency',
  village: 'subdistrict',
};

async function assertValidHierarchy(
  tx: Transaction,
  actor: Actor,
  region: Pick<Region, 'type' | 'code' | 'parentId'>,
): Promise<void> {
  const parent = region.parentId ? await requireRegion(tx, actor, region.parentId, 'full') : null;
  if (parent?.type !== PARENT_TYPES[region.type])
    throw createFieldError('parentId', 'invalid_parent_region');
  if (region.code === null) return;

  const parsedCode = parseRegionCode(region.code);
  if (parsedCode?.type !== region.type) throw createFieldError('code', 'invalid_region_code');
  if (parent?.code && parsedCode.parentCode !== parent.code) {
    throw createFieldError('code', 'region_code_outside_parent');
  }
}

const auditRegion = createAuditRecorder<RegionDetail>({
  entityType: 'region',
  getName: (region) => region.name,
  getFields: ({ id, parentId, timezone, villageCount, office, hasCountedDays, ...fields }) =>
    fields,
});

export async function createRegion(
  tx: Transaction,
  actor: Actor,
  input: NewRegion,
): Promise<RegionDetail> {
  const row = {
    ...input,
    id: randomUUID(),
    code: input.code ?? null,
    parentId: input.parentId ?? actor.regencyId,
  };
  await assertValidHierarchy(tx, actor, row);
  await insertRegions(tx, actor.regencyId, [row]);

  const region = await loadRegionDetail(tx, actor, row.id);
  await auditRegion(tx, actor, null, region);
  return region;
}

export async function updateRegion(
  tx: Transaction,
  actor: Actor,
  regionId: string,
  change: RegionChange,
): Promise<RegionDetail> {
  const before = await loadRegionDetail(tx, actor, regionId);
  assertFieldUnchanged('type', change, before);
  const merged = { ...before, ...change };
  const isMoved = merged.parentId !== before.parentId;
  // A village inherits its sub-district's holidays and rules, so a move would alter counted days.
  if (isMoved && before.hasCountedDays)
    throw createFieldError('parentId', 'attendance_already_counted');
  const isCodeChanged = merged.code !== before.code;
  if (isMoved || isCodeChanged) await assertValidHierarchy(tx, actor, merged);
  await updateRegionRow(tx, merged);

  const after = await loadRegionDetail(tx, actor, regionId);
  await auditRegion(tx, actor, before, after);
  if (isCodeChanged && after.code) await updateDescendantCodes(tx, actor, before, after.code);
  if (isMoved) await requestSettlement(tx, [regionId]);
  return after;
}
