import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { IconBadge, TONE_ICONS } from '../components/Icon';
import { RADIUS, SPACE, usePalette } from '../theme';
import type { ToastContent } from './postToast';
import { ToastManager } from './toastify';

interface ToastCardProps {
  content: ToastContent;
  onDismiss(): void;
}

function ToastCard({ content, onDismiss }: ToastCardProps): ReactElement {
  const { title, message, tone = 'success', onPress } = content;
  const palette = usePalette();
  return (
    <Pressable
      role="status"
      onPress={() => {
        onDismiss();
        onPress?.();
      }}
      style={[
        styles.card,
        {
          backgroundColor: palette.card,
          borderColor: palette.line,
          boxShadow: palette.floatingShadow,
        },
      ]}
    >
      <IconBadge icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {message ? (
          <AppText variant="small" color="secondary">
            {message}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // A toast takes touches across its parent's whole width, so the parent is no wider than it.
    <View style={styles.host}>
      <ToastManager<ToastContent>
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + SPACE.md}
        config={{ default: ({ props, hide }) => <ToastCard content={props} onDismiss={hide} /> }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    width: '94%',
    maxWidth: 440,
    height: '100%',
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
