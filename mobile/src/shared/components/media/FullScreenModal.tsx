import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppearanceContext, DARK_PALETTE, SPACE, useAppearance } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FlexRow } from '../flexLayout';
import { MODAL_ANIMATION } from '../Sheet';

interface FullScreenModalProps {
  title: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A dark surface for a picture, a document or the camera. Open while it is mounted. */
export function FullScreenModal({
  title,
  actions,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useAppearance();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={MODAL_ANIMATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <AppearanceContext value={{ palette: DARK_PALETTE, isDark: true, textScale }}>
        <StatusBar style="light" />
        <View style={[styles.surface, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <FlexRow style={styles.bar}>
            <IconButton icon="close" variant="hero" label={t('close')} onPress={onClose} />
            <AppText role="heading" weight="bold" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            {actions}
          </FlexRow>
          <View style={styles.fill}>{children}</View>
        </View>
      </AppearanceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: DARK_PALETTE.page },
  bar: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  fill: { flex: 1 },
});
