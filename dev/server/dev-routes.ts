import { timestampSchema } from '@tapak/core/api/fields';
import { addDays } from '@tapak/core/time';
import type { TapakServer } from '@tapak/server/app';
import { runTransaction, type ServerContext } from '@tapak/server/context';
import { getOpenRange, settleVillages } from '@tapak/server/records/settlement/settle';
import express, { type Router } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { listSampleLogins } from '../sample/logins';
import type { AdjustableClock } from './clock';
import type { Mailbox } from './mailbox';

export interface DevControls {
  server: TapakServer;
  clock: AdjustableClock;
  mailbox: Mailbox;
  resetData?(): Promise<void>;
}

const clockSettingSchema = z.object({ now: timestampSchema, frozen: z.boolean().optional() });

/** A real clock never jumps past the records that are open; this one can. */
function openCurrentDays(context: ServerContext): Promise<void> {
  return runTransaction(context, async (tx) => {
    const villages = await tx.query<{ id: string }>(
      `SELECT id FROM regions WHERE type = 'village'`,
    );
    const { startDate, endDate } = getOpenRange(tx.now());
    await settleVillages(
      tx,
      villages.map((village) => village.id),
      { startDate: addDays(startDate, 1), endDate },
    );
  });
}

/** A background worker may have taken a job just before `runPendingWork` looked for it. */
async function waitForActiveJobs({ db }: ServerContext): Promise<void> {
  while ((await db.query(`SELECT FROM pgboss.job WHERE state = 'active'`)).length > 0) {
    await sleep(20);
  }
}

export function createDevRouter({ server, clock, mailbox, resetData }: DevControls): Router {
  const { context } = server;
  const getClockState = (): object => ({
    now: clock.now().toISOString(),
    frozen: clock.isFrozen(),
  });
  const router = express.Router();

  router.get('/accounts', async (_request, response) => {
    response.json({ items: await listSampleLogins(context.db, clock.now()), next: null });
  });
  router.get('/mail', (_request, response) => {
    response.json({ items: mailbox.messages, next: null });
  });
  router.get('/clock', (_request, response) => {
    response.json(getClockState());
  });
  router.put('/clock', express.json(), async (request, response) => {
    const setting = clockSettingSchema.safeParse(request.body);
    if (!setting.success) {
      response
        .status(400)
        .json({ error: { code: 'invalid_input', message: z.prettifyError(setting.error) } });
      return;
    }
    clock.setTime(Date.parse(setting.data.now), setting.data.frozen);
    await openCurrentDays(context);
    response.json(getClockState());
  });
  router.post('/close-out', async (_request, response) => {
    await server.runPendingWork();
    await waitForActiveJobs(context);
    response.json(getClockState());
  });
  if (resetData) {
    router.post('/reset', async (_request, response) => {
      await resetData();
      response.json(getClockState());
    });
  }
  return router;
}
