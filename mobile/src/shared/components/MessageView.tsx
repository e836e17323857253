import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiFailure } from '../../store/apiFailure';
import { useFailureFormatter } from '../hooks';
import { SPACE, useIsCompact, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBadge, type IconName } from './Icon';

export interface MessageViewProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Takes the place of content that is empty or unavailable. */
export function MessageView({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: MessageViewProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconBadge icon={icon} tone={tone} size={isCompact ? 56 : 72} />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="subheading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

interface FailureViewProps {
  error: unknown;
  onRetry(): void;
}

export function FailureView({ error, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const formatFailure = useFailureFormatter();
  const action: ButtonProps = { label: t('retry'), icon: 'refresh', onPress: onRetry };
  return toApiFailure(error).kind === 'offline' ? (
    <MessageView
      icon="wifi-off"
      tone="warning"
      title={t('failure.offlineTitle')}
      message={t('failure.offlineHint')}
      action={action}
    />
  ) : (
    <MessageView
      icon="cloud-alert-outline"
      tone="danger"
      title={t('failure.title')}
      message={formatFailure(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxxl,
  },
  // Keeps the action above the fold of a small screen.
  compactContainer: { gap: SPACE.md, paddingHorizontal: 0, paddingVertical: SPACE.lg },
  text: { width: '100%', maxWidth: 360, gap: SPACE.xs },
  action: { minWidth: 180, maxWidth: '100%' },
});
