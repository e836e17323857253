import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFailureFormatter } from '../hooks';
import { RADIUS, SPACE, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, TONE_ICONS, type IconName } from './Icon';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** An `IconButton` beside the text, which takes less height than `action`. */
  trailing?: ReactElement;
}

/** A tinted banner. Screen readers announce one with the `danger` tone as an alert. */
export function Notice({
  title,
  message,
  tone = 'primary',
  icon,
  action,
  trailing,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const tint = palette.tints[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: tint, borderColor: tone === 'neutral' ? palette.line : tint },
      ]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.body}>
        {title ? (
          <AppText weight="bold" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="small">{message}</AppText> : null}
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            style={[styles.action, { backgroundColor: palette.card }]}
          />
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

interface FailureNoticeProps {
  /** A hook's `error`. Nothing is rendered without one. */
  error: unknown;
  title?: string;
  onRetry?(): void;
}

export function FailureNotice({ error, title, onRetry }: FailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatFailure = useFailureFormatter();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={title}
      message={formatFailure(error)}
      action={onRetry && { label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  body: { flex: 1, gap: 2 },
  trailing: { alignSelf: 'center', margin: -SPACE.md },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACE.sm },
});
