import type { RegionTerms } from '@tapak/core/api/auth';
import type { ImportResult } from '@tapak/core/api/imports';
import type { Region } from '@tapak/core/api/regions';
import type { Language } from '@tapak/core/language';
import type { IsoDate, TimeZone } from '@tapak/core/time';
import { LimitExceededError, UnreadableFileError, type ExceededLimit } from './files/errors';
import { ImportReport } from './report';

export type StoredRegion = Pick<Region, 'id' | 'type' | 'name' | 'code' | 'parentId'>;

/** Everything that a worker thread needs to compare a file with the stored records. */
export interface PlanInput<Stored = unknown> {
  bytes: Uint8Array;
  language: Language;
  today: IsoDate;
  timezone: TimeZone;
  terms: RegionTerms;
  regency: StoredRegion;
  /** The regency's sub-districts and villages. */
  regions: StoredRegion[];
  chosenVillageId: string | undefined;
  stored: Stored;
}

export interface Plan<Change> {
  result: ImportResult;
  changes: Change[];
  /** Every created record, for the audit trail. `result.entries` lists only the first ones. */
  createdNames: string[];
}

export type PlanTask<Stored, Change> = (
  input: PlanInput<Stored>,
) => Promise<Plan<Change> | ExceededLimit>;

/** Returns failures as values, because an error loses its class between threads. */
export function createPlanTask<Stored, Change>(
  planChanges: (input: PlanInput<Stored>, report: ImportReport) => Promise<Change[]>,
): PlanTask<Stored, Change> {
  return async (input) => {
    const report = new ImportReport(input.language);
    try {
      const changes = await planChanges(input, report);
      return { result: report.toResult(), changes, createdNames: report.createdNames };
    } catch (error) {
      if (error instanceof LimitExceededError) return { code: error.code, limit: error.limit };
      if (!(error instanceof UnreadableFileError)) throw error;
      report.addProblem(error.location, error.code);
      return { result: report.toResult(), changes: [], createdNames: [] };
    }
  };
}
