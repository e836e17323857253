import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET, useIsCompact, useIsDesk, usePalette } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** How far the first card reaches into the hero. */
const HERO_OVERLAP = 44;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isDesk = useIsDesk();
  const align = isDesk ? 'left' : 'center';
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
      {!onBack && !isDesk && <View style={styles.side} />}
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
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

interface HeroProps extends HeaderProps {
  eyebrow?: string;
  maxWidth: number;
  children?: ReactNode;
}

export function Hero({
  eyebrow,
  title,
  subtitle,
  actions,
  onBack,
  maxWidth,
  children,
}: HeroProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useIsCompact();
  return (
    <LinearGradient colors={palette.heroGradient} style={styles.hero}>
      <View style={[styles.heroContent, { maxWidth }]}>
        <View style={styles.heroRow}>
          {onBack && (
            <IconButton icon="chevron-left" variant="hero" label={t('back')} onPress={onBack} />
          )}
          <View style={styles.heroTitles}>
            {eyebrow ? (
              <AppText variant="small" color="onHeroSecondary">
                {eyebrow}
              </AppText>
            ) : null}
            <AppText role="heading" variant={isCompact ? 'heading' : 'title'} color="onHero">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="small" color="onHeroSecondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
  },
  deskHeader: { paddingHorizontal: SPACE.xl },
  titles: { flex: 1 },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  hero: { paddingBottom: HERO_OVERLAP + SPACE.lg, marginBottom: -HERO_OVERLAP - SPACE.lg },
  heroContent: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xxl,
    paddingBottom: SPACE.xs,
  },
  heroRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  heroTitles: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
});
