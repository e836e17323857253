import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, useIsDesk, usePalette } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * iOS does not present a modal while another one animates out, as when a confirmation leads to a
 * sheet. In a browser, a modal receives keyboard input only after its animation.
 */
export const MODAL_ANIMATION = Platform.OS === 'android' ? 'fade' : 'none';

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** False where the child is a list. The sheet then takes a fixed height and adds no padding. */
  scroll?: boolean;
  /** False where a stray touch outside the sheet would discard typed text. */
  closeOnBackdrop?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a desk. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  scroll = true,
  closeOnBackdrop = true,
  scrollRef,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        onStartShouldSetResponder={() => closeOnBackdrop}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isDesk && styles.deskContainer,
          { paddingTop: insets.top + SPACE.xxl },
        ]}
      >
        <View
          style={[
            styles.sheet,
            isDesk && styles.dialog,
            !scroll && styles.listSheet,
            { backgroundColor: palette.card, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" variant="filled" label={t('close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, footer ? styles.aboveFooter : null]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  deskContainer: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  dialog: { borderRadius: RADIUS.sheet, marginBottom: SPACE.xxl },
  listSheet: { height: 600 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
  aboveFooter: { paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.md },
});
