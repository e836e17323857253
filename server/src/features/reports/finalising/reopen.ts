import type { ReopenRequest, ReopenResult } from '@tapak/core/api/reports';
import { getFirstDate, getLastDate, type IsoMonth } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '../../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import { listApprovers } from '../../../records/approvers';
import { recordAudit } from '../../../records/audit';
import { appendRecord } from '../../../records/chain';
import { lockRegency, lockVillages } from '../../../records/locks';
import { sendNotifications } from '../../../records/notifications';
import { requireRegion, requireVillage, type ScopedRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { REPORT_REOPENINGS } from '../chained-tables';

interface CurrentReport {
  id: string;
  villageId: string;
}

function requireTargetRegion(
  { db }: ServerContext,
  actor: Actor,
  { villageId, regionId }: ReopenRequest,
): Promise<ScopedRegion> {
  if (villageId) return requireVillage(db, actor, villageId, 'full');
  if (regionId) return requireRegion(db, actor, regionId, 'full');
  throw createFieldError('villageId', 'required');
}

function listCurrentReports(
  tx: Transaction,
  regionId: string,
  month: IsoMonth,
): Promise<CurrentReport[]> {
  return tx.query<CurrentReport>(
    `SELECT f.id, f.village_id
     FROM village_months m JOIN final_reports f USING (village_id, month, revision)
     WHERE m.village_id IN (SELECT id FROM villages_in($1)) AND m.month = $2 AND m.is_final`,
    [regionId, month],
  );
}

async function notifyApprovers(
  tx: Transaction,
  villageIds: string[],
  month: IsoMonth,
): Promise<void> {
  const approvers = await listApprovers(tx, villageIds, tx.now());
  const userIds = new Set(approvers.map((approver) => approver.userId));
  await sendNotifications(
    tx,
    [...userIds].map((userId) => ({ userId, kind: 'month_reopened', month })),
  );
}

export async function reopenMonth(
  context: ServerContext,
  actor: Actor,
  request: ReopenRequest,
): Promise<ReopenResult> {
  const { month, reason } = request;
  const region = await requireTargetRegion(context, actor, request);

  return runTransaction(context, async (tx) => {
    // Finalising takes this lock too, so the list of final reports cannot change below.
    await lockRegency(tx, actor.regencyId);
    const reports = await listCurrentReports(tx, region.id, month);
    if (reports.length === 0) throw new ApiError('month_not_final');

    const villageIds = reports.map((report) => report.villageId);
    await lockVillages(tx, villageIds);
    for (const report of reports) {
      await appendRecord(tx, report.villageId, REPORT_REOPENINGS, {
        id: randomUUID(),
        report_id: report.id,
        village_id: report.villageId,
        reason,
        reopened_by: actor.id,
        reopened_at: tx.now(),
      });
    }
    await tx.query(
      'UPDATE village_months SET is_final = false WHERE village_id = ANY($1) AND month = $2',
      [villageIds, month],
    );
    await recordAudit(tx, actor, {
      action: 'reopen',
      entityType: 'report',
      entityId: region.id,
      entityName: region.name,
      before: null,
      after: { month, reason, villageCount: villageIds.length },
    });
    await notifyApprovers(tx, villageIds, month);
    // Applies the changes, such as a dispensation, that skipped the month while it was final.
    await requestSettlement(tx, villageIds, {
      startDate: getFirstDate(month),
      endDate: getLastDate(month),
    });
    return { month, villageIds };
  });
}
