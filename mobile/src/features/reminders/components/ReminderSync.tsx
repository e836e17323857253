import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reminder, ReminderScheduler } from '../../../ports';
import { useFormatters, usePermission, usePorts } from '../../../shared/hooks';
import { selectClockOffsetMs } from '../../../store/environmentSlice';
import { useCurrentUser, useStoreSelector } from '../../../store/hooks';
import type { StoreState } from '../../../store/rootReducer';
import { useReminderScheduler } from '../hooks/useReminderScheduler';
import { useListRemindersQuery } from '../services/reminderEndpoints';

const NO_REMINDERS: Reminder[] = [];
const CLOCK_OFFSET_STEP_MS = 10_000;

/**
 * Rounded, so that network latency does not reschedule every reminder. Rounded down, so that none
 * is early: an out-tap one second before the shift ends counts as leaving early.
 */
function selectRoundedClockOffsetMs(state: StoreState): number {
  return Math.floor(selectClockOffsetMs(state) / CLOCK_OFFSET_STEP_MS) * CLOCK_OFFSET_STEP_MS;
}

/** Makes `reminders` the only ones that the device has scheduled. */
function DeviceReminders({ reminders }: { reminders: Reminder[] }): null {
  const { reminders: scheduler, reportError } = usePorts();
  useEffect(() => {
    scheduler?.replaceReminders(reminders).catch((cause: unknown) => {
      reportError(new Error('replaceReminders rejected', { cause }));
    });
  }, [scheduler, reminders, reportError]);
  return null;
}

function ShiftReminders({ scheduler }: { scheduler: ReminderScheduler }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { formatZonedTime } = useFormatters();
  const { access } = usePermission(scheduler);
  const { data: page } = useListRemindersQuery();
  const clockOffsetMs = useStoreSelector(selectRoundedClockOffsetMs);
  const reminders = useMemo(
    () =>
      page?.items.map(({ kind, at, dueAt, timezone }) => ({
        at: Date.parse(at) - clockOffsetMs,
        allowsEarlyDelivery: kind === 'in',
        title: t(`${kind}.title`),
        body: t(`${kind}.body`, { time: formatZonedTime(dueAt, timezone) }),
      })),
    [page, clockOffsetMs, t, formatZonedTime],
  );
  // Until the server answers, the reminders from the previous launch stay scheduled.
  if (!reminders || access === null || access === 'denied') return null;
  // The key schedules inexact reminders again once the user allows exact ones.
  return <DeviceReminders key={access} reminders={reminders} />;
}

/** Mounted while a user is signed in. Keeps the device's reminders equal to the server's. */
export function ReminderSync(): ReactElement {
  const scheduler = useReminderScheduler();
  const { notificationsEnabled } = useCurrentUser();
  return scheduler && notificationsEnabled ? (
    <ShiftReminders scheduler={scheduler} />
  ) : (
    <DeviceReminders reminders={NO_REMINDERS} />
  );
}
