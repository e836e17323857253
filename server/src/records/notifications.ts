import type {
  APPLICATION_NOTIFICATION_KINDS,
  DAY_NOTIFICATION_KINDS,
  PIN_NOTIFICATION_KINDS,
} from '@tapak/core/api/notifications';
import type { IsoDate, IsoMonth } from '@tapak/core/time';
import type { Transaction } from '../context';

/** Has no leave type, reason or comment: a notification's text must not reveal a diagnosis. */
interface ApplicationEvent {
  kind: (typeof APPLICATION_NOTIFICATION_KINDS)[number];
  applicationId: string;
  applicationKind: 'leave' | 'correction';
  applicantName: string;
  villageId: string;
  startDate: IsoDate;
  endDate: IsoDate;
}

interface DayEvent {
  kind: (typeof DAY_NOTIFICATION_KINDS)[number];
  date: IsoDate;
}

interface PinEvent {
  kind: (typeof PIN_NOTIFICATION_KINDS)[number];
  villageName: string;
}

interface ReportEvent {
  kind: 'month_reopened';
  month: IsoMonth;
}

export type NotificationEvent = ApplicationEvent | DayEvent | PinEvent | ReportEvent;
export type NewNotification = NotificationEvent & { userId: string };

/** Stores notifications in the transaction of the change that they report. */
export async function sendNotifications(
  tx: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  await tx.query(
    `INSERT INTO notifications (user_id, kind, params, application_id, date, at)
     SELECT (n->>'userId')::uuid, n->>'kind', n - 'userId' - 'kind', (n->>'applicationId')::uuid,
       (n->>'date')::date, $2
     FROM jsonb_array_elements($1) AS n`,
    [JSON.stringify(notifications), tx.now()],
  );
}
