import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components';
import { useGetInboxSummaryQuery } from '../services/inboxEndpoints';

/** The bell on the hero of a user's first screen. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useGetInboxSummaryQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      variant="hero"
      icon="bell-outline"
      label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
