import type { ImportKind, ImportRequest, ImportResult } from '@tapak/core/api/imports';
import type { Language } from '@tapak/core/language';
import { ApiError } from '../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import { formatMonth } from '../../date-format';
import type { Queryable } from '../../db/database';
import type { UploadedFile } from '../../http/request-body';
import { recordAudit } from '../../records/audit';
import { lockRegency } from '../../records/locks';
import { requireRegion, requireVillage } from '../../records/scope';
import { getActorToday, type Actor } from '../../records/sessions';
import { holidayImporter } from './holidays/importer';
import type { Importer, ImportTarget, PlanRunner } from './importer';
import { officeImporter } from './offices/importer';
import type { Plan, PlanTask } from './plan';
import { listStoredRegions } from './queries';
import { regionImporter } from './regions/importer';
import { formatNotice } from './report';
import { staffImporter } from './staff/importer';

export interface ImportUpload extends ImportRequest {
  actor: Actor;
  language: Language;
  kind: ImportKind;
  file: UploadedFile;
}

const IMPORTERS: Record<ImportKind, Importer<unknown>> = {
  regions: regionImporter,
  offices: officeImporter,
  staff: staffImporter,
  holidays: holidayImporter,
};

async function planImport(
  { workers, clock }: ServerContext,
  db: Queryable,
  { actor, language, kind, file, villageId }: ImportUpload,
): Promise<Plan<unknown> & { target: ImportTarget }> {
  if (villageId) await requireVillage(db, actor, villageId, 'full');
  const { id, type, name, code, parentId } = await requireRegion(
    db,
    actor,
    actor.regencyId,
    'full',
  );
  const target = {
    regency: { id, type, name, code, parentId },
    chosenVillageId: villageId,
    now: clock.now(),
  };
  const input = {
    ...target,
    language,
    bytes: file.bytes,
    today: getActorToday(actor),
    timezone: actor.timezone,
    terms: actor.terms,
    regions: await listStoredRegions(db, actor.regencyId),
  };

  async function runPlan(taskName: string, stored: unknown): Promise<Plan<unknown>> {
    const plan = await workers.runTask<PlanTask<unknown, unknown>>(taskName, { ...input, stored });
    if ('limit' in plan)
      throw new ApiError(plan.code, { limit: plan.limit.toLocaleString(language) });
    return plan;
  }
  return { target, ...(await IMPORTERS[kind].planChanges(db, target, runPlan as PlanRunner)) };
}

/** Plans under the regency's lock, which no tap takes, so two imports at once create nothing twice. */
async function commitImport(
  context: ServerContext,
  tx: Transaction,
  upload: ImportUpload,
): Promise<ImportResult> {
  const { actor, language, kind, file } = upload;
  await lockRegency(tx, actor.regencyId);
  const { result, changes, createdNames, target } = await planImport(context, tx, upload);
  if (result.problemCount > 0) return { ...result, created: 0, updated: 0, entries: [] };
  if (changes.length === 0) return { ...result, committed: true };

  const importer = IMPORTERS[kind];
  const { updates, finalMonths = [] } = await importer.storeChanges(tx, target, changes);
  await recordAudit(tx, actor, {
    action: 'import',
    entityType: importer.entityType,
    entityId: null,
    entityName: file.name,
    before: { records: updates.map((update) => update.before) },
    after: {
      created: result.created,
      createdNames,
      updated: result.updated,
      records: updates.map((update) => update.after),
    },
  });

  const finalReports = finalMonths.map(
    ({ villageName, month }) => `${villageName} (${formatMonth(month, language)})`,
  );
  const finalNotices =
    finalReports.length > 0 ? [formatNotice('final_months', finalReports, language)] : [];
  return { ...result, committed: true, notices: [...finalNotices, ...result.notices] };
}

export async function importFile(
  context: ServerContext,
  upload: ImportUpload,
): Promise<ImportResult> {
  if (upload.commit) return runTransaction(context, (tx) => commitImport(context, tx, upload));
  return (await planImport(context, context.db, upload)).result;
}
