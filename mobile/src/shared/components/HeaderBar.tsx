import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET, useIsCompact, useIsDesk, usePalette } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?(): void;
}

export function HeaderBar({ title, subtitle, actions, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isDesk = useIsDesk();
  const isCompact = useIsCompact();
  // Centring reserves a button's width on both sides, which large text cannot spare.
  const isCentered = !isDesk && !isCompact;
  const align = isCentered ? 'center' : 'left';
  return (
    <View
      style={[
        styles.header,
        isDesk && styles.deskHeader,
        { backgroundColor: palette.card, borderColor: palette.line },
      ]}
    >
      {onBack && (
        <IconButton icon="chevron-left" variant="filled" label={t('back')} onPress={onBack} />
      )}
      {!onBack && isCentered && <View style={styles.buttonSlot} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" align={align} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" align={align} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.actions, isCentered && styles.buttonSlot]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
  },
  deskHeader: { paddingHorizontal: SPACE.lg },
  titles: { flex: 1, paddingHorizontal: SPACE.xs },
  buttonSlot: { minWidth: TOUCH_TARGET },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
