import type { ApplicationDetail } from '@tapak/core/api/applications';
import { applyCommand, type UserCommand } from '@tapak/core/rules/application-flow';
import { ApiError } from '../../api-error';
import { runTransaction, type ServerContext } from '../../context';
import { assertMonthsOpen } from '../../records/final-months';
import { lockUserVillages } from '../../records/locks';
import type { Actor } from '../../records/sessions';
import { settleUsers } from '../../records/settlement/settle';
import { loadApplicationDetail, requireApplication } from './detail';
import { storeEvents } from './store-events';
import { loadVillage } from './villages';

/** Decides, cancels or ends an application, and settles the days that this changes. */
export async function changeApplication(
  context: ServerContext,
  actor: Actor,
  id: string,
  command: UserCommand,
): Promise<ApplicationDetail> {
  const { userId, version } = await requireApplication(context.db, actor, id, context.clock.now());

  return runTransaction(context, async (tx) => {
    await lockUserVillages(tx, [userId]);
    const application = await requireApplication(tx, actor, id, tx.now());
    // Another change committed while this one waited for the lock.
    if (application.version !== version) throw new ApiError('conflict');

    const village = await loadVillage(tx, application.villageId, tx.now());
    const { events, refusal } = applyCommand(application, village, command);
    if (refusal) throw new ApiError(refusal);
    await storeEvents(tx, application, village, events);

    if (events.some((event) => event.status === 'approved')) {
      const startDate = command.type === 'end' ? command.resumesOn : application.startDate;
      const changedRange = { startDate, endDate: application.endDate };
      await assertMonthsOpen(tx, userId, changedRange);
      await settleUsers(tx, [userId], changedRange);
    }
    return loadApplicationDetail(tx, actor, id, tx.now());
  });
}
