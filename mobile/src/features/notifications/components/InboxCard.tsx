import { useNavigation } from '@react-navigation/native';
import type { Notification, NotificationEvent } from '@tapak/core/api/notifications';
import { hasRole, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, FlexRow, IconBadge, Touchable } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation/routeTypes';
import { RADIUS, SPACE, usePalette } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';
import { useNotificationActions } from '../hooks/useNotificationActions';
import { KIND_BADGES } from './kindBadges';
import { SwipeToRead } from './SwipeToRead';

const BADGE_SIZE = 40;

function getCorrectionParams(event: NotificationEvent): StackParams['CorrectionForm'] | null {
  if (event.kind === 'absence') return { date: event.date, part: 'day' };
  if (event.kind === 'missing_out_tap') return { date: event.date, part: 'out' };
  return null;
}

export function InboxCard({ notification }: { notification: Notification }): ReactElement {
  const { title, body, read, at, event } = notification;
  const { t } = useTranslation('notifications');
  const palette = usePalette();
  const navigation = useNavigation();
  const { formatZonedTime } = useFormatters();
  const { markRead, openNotification } = useNotificationActions();
  const canApply = hasRole(useCurrentUser(), VILLAGE_ROLES);
  // A notification that was read may be outdated. Its day offers a correction if one is possible.
  const correctionParams = canApply && !read ? getCorrectionParams(event) : null;

  return (
    <SwipeToRead enabled={!read} onRead={() => markRead(notification)}>
      {(isSwiping) => (
        <View style={{ backgroundColor: palette.card }}>
          <Touchable
            accessibilityActions={read ? [] : [{ name: 'markRead', label: t('markRead') }]}
            onAccessibilityAction={() => markRead(notification)}
            onPress={() => {
              // In the desk console, a drag with a mouse ends in a click.
              if (!isSwiping) openNotification(notification);
            }}
            style={styles.content}
          >
            <IconBadge {...KIND_BADGES[event.kind]} size={BADGE_SIZE} />
            <View style={styles.text}>
              <AppText weight={read ? 'medium' : 'bold'}>{title}</AppText>
              <AppText variant="small" color={read ? 'secondary' : 'text'}>
                {body}
              </AppText>
              <FlexRow wrap gap="xs" justify="space-between" style={styles.footer}>
                <AppText variant="caption" color="secondary">
                  {formatZonedTime(at)}
                </AppText>
                {!read && (
                  <FlexRow gap="xs">
                    <View style={[styles.unreadDot, { backgroundColor: palette.primary }]} />
                    <AppText variant="caption" weight="semibold" color="primary">
                      {t('unread')}
                    </AppText>
                  </FlexRow>
                )}
              </FlexRow>
            </View>
          </Touchable>
          {correctionParams && (
            <Button
              variant="tonal"
              size="small"
              icon="pencil-outline"
              label={t('askForCorrection')}
              style={styles.correctionButton}
              onPress={() => {
                markRead(notification);
                navigation.navigate('CorrectionForm', correctionParams);
              }}
            />
          )}
        </View>
      )}
    </SwipeToRead>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  text: { flex: 1, gap: 2 },
  footer: { marginTop: SPACE.xs },
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.round },
  correctionButton: {
    alignSelf: 'flex-start',
    margin: SPACE.lg,
    marginTop: -SPACE.xs,
    marginLeft: SPACE.lg + BADGE_SIZE + SPACE.md,
  },
});
