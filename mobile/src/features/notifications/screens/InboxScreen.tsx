import type { Notification } from '@tapak/core/api/notifications';
import { getLocalDate, type IsoDate, type TimeZone } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FlexColumn, PagedList, ScreenFrame } from '../../../shared/components';
import { useLanguage, useFailureToast } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { flattenPages } from '../../../store/paging';
import { InboxCard } from '../components/InboxCard';
import { InboxDateHeading } from '../components/InboxDateHeading';
import {
  useGetInboxSummaryQuery,
  useListNotificationsInfiniteQuery,
  useReadAllNotificationsMutation,
} from '../services/inboxEndpoints';

/** Maps the id of each date's first notification to that date. */
function findHeadingDates(notifications: Notification[], timezone: TimeZone): Map<string, IsoDate> {
  const headingDates = new Map<string, IsoDate>();
  let previousDate: IsoDate | undefined;
  for (const { id, at } of notifications) {
    const date = getLocalDate(Date.parse(at), timezone);
    if (date !== previousDate) headingDates.set(id, date);
    previousDate = date;
  }
  return headingDates;
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { timezone } = useCurrentUser();
  const showFailure = useFailureToast();
  const query = useListNotificationsInfiniteQuery(useLanguage());
  const unreadCount = useGetInboxSummaryQuery().data?.unreadCount ?? 0;
  const [readAllNotifications, { isLoading: isMarkingAll }] = useReadAllNotificationsMutation();
  const notifications = flattenPages(query.currentData);
  const headingDates = findHeadingDates(notifications, timezone);
  const throughId = notifications[0]?.id;

  function renderNotification(notification: Notification): ReactElement {
    const headingDate = headingDates.get(notification.id);
    return (
      <FlexColumn>
        {headingDate && <InboxDateHeading date={headingDate} />}
        {/* The key keeps a swipe in progress from moving to another item when the row is recycled. */}
        <InboxCard key={notification.id} notification={notification} />
      </FlexColumn>
    );
  }

  return (
    <ScreenFrame
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unreadCount', { unreadCount }) : undefined}
      scroll={false}
      footer={
        unreadCount > 0 &&
        throughId && (
          <Button
            variant="tonal"
            icon="check-all"
            label={t('markAllRead')}
            loading={isMarkingAll}
            onPress={() => readAllNotifications({ throughId }).unwrap().catch(showFailure)}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(notification) => notification.id}
        renderItem={renderNotification}
        empty={{ icon: 'bell-outline', title: t('empty.title'), message: t('empty.message') }}
      />
    </ScreenFrame>
  );
}
