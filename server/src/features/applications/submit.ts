import {
  requiresAttachment,
  type ApplicationDetail,
  type NewCorrection,
  type NewLeave,
} from '@tapak/core/api/applications';
import { applyCommand } from '@tapak/core/rules/application-flow';
import type { ApplicationKind } from '@tapak/core/rules/application-state';
import type { ExcusePart, LeaveType } from '@tapak/core/rules/day';
import { randomUUID } from 'node:crypto';
import { createFieldError } from '../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import type { UploadedFile } from '../../http/request-body';
import type { FileContent } from '../../http/send-file';
import { appendRecord } from '../../records/chain';
import { assertMonthsOpen } from '../../records/final-months';
import { lockUserVillages } from '../../records/locks';
import { storeMedia, type StoredMedia } from '../../records/media';
import { getActorRegionId } from '../../records/scope';
import { getActorToday, type Actor } from '../../records/sessions';
import { validateAttachments } from './attachments';
import { APPLICATIONS } from './chained-tables';
import { loadApplicationDetail, requireApplication } from './detail';
import { findIdByClientId } from './queries';
import { storeEvents } from './store-events';
import { loadVillage } from './villages';

interface Submission extends Omit<NewLeave, 'type'> {
  kind: ApplicationKind;
  type?: LeaveType;
  part?: ExcusePart;
  attachments: FileContent[];
}

async function insertApplication(
  tx: Transaction,
  actor: Actor,
  submission: Submission,
): Promise<string> {
  const id = randomUUID();
  const villageId = getActorRegionId(actor);
  const media: StoredMedia[] = [];
  for (const attachment of submission.attachments) {
    const origin = { ownerId: actor.id, regionId: villageId };
    media.push(await storeMedia(tx, { ...attachment, ...origin, purpose: 'attachment' }));
  }
  await appendRecord(tx, villageId, APPLICATIONS, {
    id,
    kind: submission.kind,
    user_id: actor.id,
    client_id: submission.clientId,
    type: submission.type,
    part: submission.part,
    start_date: submission.startDate,
    end_date: submission.endDate,
    reason: submission.reason,
    attachment_keys: media.map((file) => file.key),
    attachment_sha256s: media.map((file) => file.sha256),
    created_at: tx.now(),
    village_id: villageId,
    // The `submitted` event sets the real status in this transaction.
    status: 'pending_secretary',
  });
  return id;
}

function submitApplication(
  context: ServerContext,
  actor: Actor,
  submission: Submission,
): Promise<ApplicationDetail> {
  return runTransaction(context, async (tx) => {
    await lockUserVillages(tx, [actor.id]);
    const storedId = await findIdByClientId(tx, actor.id, submission.clientId);
    if (storedId) return loadApplicationDetail(tx, actor, storedId, tx.now());

    await assertMonthsOpen(tx, actor.id, submission);
    const id = await insertApplication(tx, actor, submission);
    const application = await requireApplication(tx, actor, id, tx.now());
    const village = await loadVillage(tx, application.applicantVillageId, tx.now());
    const { events } = applyCommand(application, village, { type: 'submit' });
    await storeEvents(tx, application, village, events);
    return loadApplicationDetail(tx, actor, id, tx.now());
  });
}

export async function submitLeave(
  context: ServerContext,
  actor: Actor,
  leave: NewLeave,
  files: UploadedFile[],
): Promise<ApplicationDetail> {
  if (requiresAttachment(leave) && files.length === 0) {
    throw createFieldError('attachments', 'certificate_required');
  }
  const attachments = await validateAttachments(files);
  return submitApplication(context, actor, { ...leave, kind: 'leave', attachments });
}

export async function submitCorrection(
  context: ServerContext,
  actor: Actor,
  { date, ...correction }: NewCorrection,
  files: UploadedFile[],
): Promise<ApplicationDetail> {
  if (date > getActorToday(actor)) throw createFieldError('date', 'future_correction');
  return submitApplication(context, actor, {
    ...correction,
    kind: 'correction',
    startDate: date,
    endDate: date,
    attachments: await validateAttachments(files),
  });
}
