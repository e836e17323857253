import type { SlipRequest } from '@tapak/core/api/onboarding';
import { splitIntoBatches } from '@tapak/core/batches';
import { groupByKey } from '@tapak/core/grouping';
import type { Writable } from 'node:stream';
import { ApiError, createFieldError } from '../../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import type { Queryable } from '../../../db/database';
import { recordAudit } from '../../../records/audit';
import { lockRegency } from '../../../records/locks';
import { createTemporaryPassword, replacePassword } from '../../../records/passwords';
import { requireRegion, type ScopedRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { listSlipAccounts, lockUnchangedAccounts, type SlipAccount } from './queries';
import { createSlipCanvas, drawVillageSlips, type Slip } from './slip-pages';

interface SlipOrder {
  region: ScopedRegion;
  accounts: SlipAccount[];
}

// Hashing shares libuv's 4 threads with sign-ins and with the decoding of selfies.
const CONCURRENT_HASH_COUNT = 2;

export async function requireSlipRegion(
  db: Queryable,
  actor: Actor,
  regionId: string,
): Promise<ScopedRegion> {
  const region = await requireRegion(db, actor, regionId, 'full');
  if (region.type === 'regency')
    throw createFieldError('regionId', 'village_or_subdistrict_required');
  return region;
}

export async function prepareSlipOrder(
  { db, clock }: ServerContext,
  actor: Actor,
  request: SlipRequest,
): Promise<SlipOrder> {
  const region = await requireSlipRegion(db, actor, request.regionId);
  const namedIds = new Set(request.userIds);
  const accounts = (await listSlipAccounts(db, region.id, clock.now())).filter(
    ({ id, state }) => state === 'needs_slip' || namedIds.has(id),
  );
  if (accounts.filter(({ id }) => namedIds.has(id)).length < namedIds.size)
    throw new ApiError('not_found');
  if (accounts.length === 0) throw new ApiError('no_slips_due');
  return { region, accounts };
}

async function createSlips(accounts: SlipAccount[], now: Date): Promise<Slip[]> {
  const createSlip = async (account: SlipAccount): Promise<Slip> => ({
    account,
    ...(await createTemporaryPassword(now)),
  });
  const slips: Slip[] = [];
  for (const batch of splitIntoBatches(accounts, CONCURRENT_HASH_COUNT)) {
    slips.push(...(await Promise.all(batch.map(createSlip))));
  }
  return slips;
}

async function storePasswords(
  tx: Transaction,
  actor: Actor,
  order: SlipOrder,
  slips: Slip[],
): Promise<void> {
  await lockRegency(tx, actor.regencyId);
  if (!(await lockUnchangedAccounts(tx, order.accounts))) throw new ApiError('conflict');
  for (const slip of slips) await replacePassword(tx, slip.account.id, slip);
  const resetUserIds = order.accounts
    .filter(({ state }) => state !== 'needs_slip')
    .map(({ id }) => id);
  await recordAudit(tx, actor, {
    action: 'print_slips',
    entityType: 'region',
    entityId: order.region.id,
    entityName: order.region.name,
    before: null,
    after: { slipCount: slips.length, resetUserIds },
  });
}

/**
 * Streams the PDF to `output` a village at a time. The passwords are stored only once every page is
 * sent, and the PDF is completed only after that: an interrupted download changes no account, and a
 * file that opens holds passwords that work.
 */
export async function printSlips(
  context: ServerContext,
  actor: Actor,
  order: SlipOrder,
  output: Writable,
): Promise<void> {
  const now = context.clock.now();
  const canvas = createSlipCanvas(order.region.name, now);
  canvas.pdf.pipe(output);

  const slips: Slip[] = [];
  for (const accounts of groupByKey(order.accounts, ({ villageId }) => villageId).values()) {
    const villageSlips = await createSlips(accounts, now);
    if (output.destroyed) return;
    drawVillageSlips(canvas, villageSlips, { terms: actor.terms, timezone: order.region.timezone });
    slips.push(...villageSlips);
  }
  await runTransaction(context, (tx) => storePasswords(tx, actor, order, slips));
  canvas.pdf.end();
}
