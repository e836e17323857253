import type { AuditEntityType } from '@tapak/core/api/audit';
import type { Transaction } from '../../context';
import type { Queryable } from '../../db/database';
import type { FinalMonth } from '../../records/final-months';
import type { Plan, PlanInput } from './plan';
import type * as workerTasks from './worker-tasks';

type PlanTasks = typeof workerTasks;

/** Parses the file and compares it with `stored` on a worker thread. */
export type PlanRunner = <Name extends keyof PlanTasks>(
  taskName: Name,
  stored: Parameters<PlanTasks[Name]>[0]['stored'],
) => Promise<Extract<Awaited<ReturnType<PlanTasks[Name]>>, Plan<unknown>>>;

export type ImportTarget = Pick<PlanInput, 'regency' | 'chosenVillageId'> & { now: Date };

interface StoredChanges {
  /** The overwritten values and their replacements, for the audit trail. */
  updates: { before: object; after: object }[];
  finalMonths?: FinalMonth[];
}

/** The database side of one kind of import. */
export interface Importer<Change> {
  entityType: AuditEntityType;
  planChanges(db: Queryable, target: ImportTarget, runPlan: PlanRunner): Promise<Plan<Change>>;
  storeChanges(tx: Transaction, target: ImportTarget, changes: Change[]): Promise<StoredChanges>;
}

/** Leaves out the changes that create a record. */
export function listUpdates(
  changes: { before: object | null; after: object }[],
): StoredChanges['updates'] {
  return changes.flatMap(({ before, after }) => (before ? [{ before, after }] : []));
}
