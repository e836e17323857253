import { useNavigation } from '@react-navigation/native';
import type { Notification } from '@tapak/core/api/notifications';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { postToast } from '../../../shared/components';
import { useCurrentUser, useStoreDispatch } from '../../../store/hooks';
import { rootApi } from '../../../store/rootApi';
import { useNotificationActions } from '../hooks/useNotificationActions';
import { usePushGateway } from '../hooks/usePushGateway';
import { ALL_AFFECTED_TAGS, getAffectedTags } from '../services/affectedTags';
import {
  INBOX_LIST_TAG,
  INBOX_SUMMARY_TAG,
  useGetInboxSummaryQuery,
} from '../services/inboxEndpoints';
import { KIND_BADGES } from './kindBadges';

export const INBOX_POLL_INTERVAL_MS = 20_000;

/** Mounted while a user is signed in. Refreshes what a new notification concerns, and announces it. */
export function NotificationWatcher(): null {
  const { t } = useTranslation('notifications');
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { notificationsEnabled } = useCurrentUser();
  const { openNotification } = useNotificationActions();
  const hasGateway = usePushGateway(() =>
    dispatch(rootApi.util.invalidateTags([INBOX_SUMMARY_TAG])),
  );
  const { data: summary } = useGetInboxSummaryQuery(undefined, {
    pollingInterval: hasGateway ? 0 : INBOX_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  function announceArrivals(latest: Notification, arrivalCount: number): void {
    if (arrivalCount === 1) {
      postToast(latest.title, {
        message: latest.body,
        tone: KIND_BADGES[latest.event.kind].tone,
        onPress: () => openNotification(latest),
      });
    } else {
      postToast(t('arrivals', { arrivalCount }), {
        message: latest.title,
        tone: 'primary',
        onPress: () => navigation.navigate('Inbox'),
      });
    }
  }

  const handleArrivals = useEffectEvent((latest: Notification, arrivalCount: number) => {
    const tags = arrivalCount === 1 ? getAffectedTags(latest.event) : ALL_AFFECTED_TAGS;
    dispatch(rootApi.util.invalidateTags([INBOX_LIST_TAG, ...tags]));
    // Only the applicant can cancel, and that action has already shown its own toast.
    const isOwnAction = arrivalCount === 1 && latest.event.kind === 'application_cancelled';
    if (notificationsEnabled && !latest.read && !isOwnAction)
      announceArrivals(latest, arrivalCount);
  });

  // The first summary of a session is the baseline: what it counts is not new.
  const knownCountRef = useRef<number>(undefined);
  useEffect(() => {
    if (!summary) return;
    const arrivalCount = summary.totalCount - (knownCountRef.current ?? summary.totalCount);
    knownCountRef.current = summary.totalCount;
    if (arrivalCount > 0 && summary.latest) handleArrivals(summary.latest, arrivalCount);
  }, [summary]);

  return null;
}
