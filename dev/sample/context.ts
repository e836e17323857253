import type { Role } from '@tapak/core/rules/scope';
import type { IsoDate } from '@tapak/core/time';
import { runTransaction, type ServerContext } from '@tapak/server/context';
import { queryOne } from '@tapak/server/db/database';
import {
  endSession,
  findSessionActor,
  startSession,
  type Actor,
} from '@tapak/server/records/sessions';
import type { AdjustableClock } from '../server/clock';
import { SAMPLE_LOGINS } from './logins';

/** What a step that adds sample records works with. A step may move the clock. */
export interface SampleContext {
  context: ServerContext;
  clock: AdjustableClock;
  regencyId: string;
  /** The first day of the sample's history. */
  startDate: IsoDate;
  /** The work day on which the dev clock opens. */
  today: IsoDate;
}

/** A user as a request would see them at the clock's time, for calling a feature's service. */
export function loadActor(context: ServerContext, employeeId: string): Promise<Actor> {
  return runTransaction(context, async (tx) => {
    const user = await queryOne<{ id: string }>(tx, 'SELECT id FROM users WHERE employee_id = $1', [
      employeeId,
    ]);
    const token = await startSession(tx, user.id);
    const actor = await findSessionActor(tx, token, tx.now());
    await endSession(tx, token);
    if (!actor) throw new Error(`employeeId ${employeeId} is not active`);
    return actor;
  });
}

export function loadSampleActor(context: ServerContext, role: Role): Promise<Actor> {
  return loadActor(context, SAMPLE_LOGINS[role].employeeId);
}
