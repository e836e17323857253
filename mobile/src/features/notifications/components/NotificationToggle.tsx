import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../shared/components';
import { useFailureToast } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { useUpdateAccountMutation } from '../../auth/services/accountEndpoints';
import { ReminderAccessNotice } from '../../reminders/components/ReminderAccessNotice';
import { useReminderScheduler } from '../../reminders/hooks/useReminderScheduler';

/** In Profile. Off silences toasts, mail and reminders; the inbox and its badge stay. */
export function NotificationToggle(): ReactElement {
  const { t } = useTranslation('notifications');
  const { notificationsEnabled } = useCurrentUser();
  const scheduler = useReminderScheduler();
  const showFailure = useFailureToast();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();
  const pendingValue = isLoading ? originalArgs?.notificationsEnabled : undefined;
  const isEnabled = pendingValue ?? notificationsEnabled;
  const enabledHint = t(scheduler ? 'toggle.onWithReminders' : 'toggle.on');
  return (
    <>
      <SwitchRow
        icon={isEnabled ? 'bell-outline' : 'bell-off-outline'}
        label={t('title')}
        hint={isEnabled ? enabledHint : t('toggle.off')}
        value={isEnabled}
        onChange={(value) =>
          updateAccount({ notificationsEnabled: value }).unwrap().catch(showFailure)
        }
      />
      {isEnabled && scheduler && <ReminderAccessNotice scheduler={scheduler} />}
    </>
  );
}
