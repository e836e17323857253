import type { FinaliseRequest, FinalReport } from '@tapak/core/api/reports';
import { getFirstDate, getLastDate, getLocalDate } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import { lockRegency, lockVillages } from '../../../records/locks';
import { requireVillage } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { settleVillages } from '../../../records/settlement/settle';
import { countUndecidedApplications } from '../../applications/undecided';
import type { VillageContent } from '../data/report-data';
import { loadVillageContent } from '../data/village-content';
import { isMonthClosed } from './queries';
import { storeFinalReport } from './store-final-report';
import { computeContentDigest, requireFinalReport } from './village-report';

async function assertFinalisable(
  tx: Transaction,
  draft: VillageContent,
  { villageId, month, contentDigest }: FinaliseRequest,
): Promise<void> {
  if (draft.state === 'final') throw new ApiError('month_final', { month });
  if (draft.officials.length === 0) throw new ApiError('report_empty');
  if (!(await isMonthClosed(tx, villageId, month))) throw new ApiError('month_not_closed');
  const applicationCount = await countUndecidedApplications(tx, villageId, month);
  if (applicationCount > 0) throw new ApiError('applications_undecided', { applicationCount });
  if (contentDigest && contentDigest !== computeContentDigest(draft)) {
    throw new ApiError('report_changed');
  }
}

/**
 * The checks, the figures and the files are all made under the village's lock, so an approval at
 * the same moment is either in the report or keeps it from being finalised.
 */
export async function finaliseMonth(
  context: ServerContext,
  actor: Actor,
  request: FinaliseRequest,
): Promise<FinalReport> {
  const { villageId, month } = request;
  const { timezone } = await requireVillage(context.db, actor, villageId, 'full');
  const range = { startDate: getFirstDate(month), endDate: getLastDate(month) };
  const today = getLocalDate(context.clock.now().getTime(), timezone);
  if (today <= range.endDate) throw new ApiError('month_not_closed');

  const reportId = await runTransaction(context, async (tx) => {
    await lockRegency(tx, actor.regencyId);
    await lockVillages(tx, [villageId]);
    // A region-wide change may still be waiting for the close-out.
    await settleVillages(tx, [villageId], range);
    const draft = await loadVillageContent(tx, villageId, month);
    await assertFinalisable(tx, draft, request);
    return storeFinalReport(tx, actor, draft, month, context.config.publicUrl);
  });
  return requireFinalReport(context, actor, reportId);
}
