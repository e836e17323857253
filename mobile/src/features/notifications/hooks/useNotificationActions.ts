import { useNavigation } from '@react-navigation/native';
import type { Notification } from '@tapak/core/api/notifications';
import { useLanguage, useFailureToast } from '../../../shared/hooks';
import type { StackNavigation } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { useReadNotificationMutation } from '../services/inboxEndpoints';
import { navigateToSubject } from '../services/navigateToSubject';

interface NotificationActions {
  markRead(notification: Notification): void;
  /** Marks it as read and opens what it is about. */
  openNotification(notification: Notification): void;
}

export function useNotificationActions(): NotificationActions {
  const navigation = useNavigation<StackNavigation>();
  const user = useCurrentUser();
  const language = useLanguage();
  const showFailure = useFailureToast();
  const [readNotification] = useReadNotificationMutation();

  function markRead({ id, read }: Notification): void {
    if (!read) readNotification({ id, language }).unwrap().catch(showFailure);
  }

  function openNotification(notification: Notification): void {
    markRead(notification);
    navigateToSubject(navigation, notification.event, user);
  }

  return { markRead, openNotification };
}
