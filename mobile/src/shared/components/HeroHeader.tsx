import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsCompact, usePalette, type TextVariant } from '../theme';
import { AppText } from './AppText';
import { FlexRow } from './flexLayout';
import type { HeaderProps } from './HeaderBar';
import { IconButton } from './IconButton';

/** How far the first card reaches into the hero. */
const CARD_OVERLAP = 44;
/** A longer title, such as a name with degrees, is set one size smaller. */
const MAX_SHORT_TITLE_LENGTH = 24;

function getTitleVariant(title: string, isCompact: boolean): TextVariant {
  if (title.length > MAX_SHORT_TITLE_LENGTH) return isCompact ? 'subheading' : 'heading';
  return isCompact ? 'heading' : 'title';
}

function SecondaryLine({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <AppText variant="small" color="onHeroSecondary">
      {text}
    </AppText>
  );
}

interface HeroHeaderProps extends HeaderProps {
  eyebrow?: string;
  maxWidth: number;
  children?: ReactNode;
}

export function HeroHeader(props: HeroHeaderProps): ReactElement {
  const { eyebrow, title, subtitle, actions, onBack, maxWidth, children } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const backButton = onBack && (
    <IconButton icon="chevron-left" variant="hero" label={t('back')} onPress={onBack} />
  );
  const eyebrowLine = <SecondaryLine text={eyebrow} />;
  const titleLines = (
    <>
      <AppText role="heading" variant={getTitleVariant(title, isCompact)} color="onHero">
        {title}
      </AppText>
      <SecondaryLine text={subtitle} />
    </>
  );

  return (
    <LinearGradient colors={palette.heroGradient} style={styles.gradient}>
      <View style={[styles.content, isCompact && styles.compactContent, { maxWidth }]}>
        {isCompact ? (
          // The title takes the full width, below the buttons.
          <View>
            <FlexRow gap="sm" style={styles.buttonRow}>
              {backButton}
              <View style={styles.fill}>{!backButton && eyebrowLine}</View>
              {actions}
            </FlexRow>
            {backButton && eyebrowLine}
            {titleLines}
          </View>
        ) : (
          <FlexRow wrap gap="sm">
            {backButton}
            <View style={styles.titles}>
              {eyebrowLine}
              {titleLines}
            </View>
            {actions}
          </FlexRow>
        )}
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { paddingBottom: CARD_OVERLAP + SPACE.lg, marginBottom: -CARD_OVERLAP - SPACE.lg },
  content: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xxl,
    paddingBottom: SPACE.xs,
  },
  compactContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  buttonRow: { minHeight: SPACE.xxxl },
  fill: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
});
