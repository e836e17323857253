import type { ApplicationEvent } from '@tapak/core/rules/application-state';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../context';
import { appendRecord } from '../../records/chain';
import { APPLICATION_EVENTS } from './chained-tables';
import { sendEventNotifications } from './notify';
import type { StoredApplication } from './queries';
import type { LoadedVillage } from './villages';

/**
 * The only writer of an application's mutable columns. It chains each event and notifies everyone
 * concerned. The caller holds the applicant's village locks.
 */
export async function storeEvents(
  tx: Transaction,
  application: StoredApplication,
  village: LoadedVillage,
  events: ApplicationEvent[],
): Promise<void> {
  for (const [index, event] of events.entries()) {
    await appendRecord(tx, event.villageId, APPLICATION_EVENTS, {
      id: randomUUID(),
      application_id: application.id,
      version: application.version + index + 1,
      action: event.action,
      actor_id: event.actorId,
      tier: event.tier,
      acting: event.acting,
      note: event.note,
      comment: event.comment,
      status: event.status,
      village_id: event.villageId,
      resumes_on: event.resumesOn,
      at: tx.now(),
    });
    await tx.query(
      'UPDATE applications SET status = $2, village_id = $3, resumes_on = $4 WHERE id = $1',
      [application.id, event.status, event.villageId, event.resumesOn],
    );
    await sendEventNotifications(tx, application, village, event);
  }
}
