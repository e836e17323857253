import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark, Panel } from '../../../shared/components';
import { SPACE, useIsCompact, useIsDesk, usePalette } from '../../../shared/theme';
import { LanguageToggle } from './LanguageToggle';

const CARD_OVERLAP = 48;

function Brand(): ReactElement {
  const { t } = useTranslation('auth');
  const isDesk = useIsDesk();
  const isCompact = useIsCompact();
  const phoneMarkSize = isCompact ? 44 : 76;
  return (
    <View style={styles.brand}>
      <View style={[styles.logo, isCompact && styles.inlineLogo]}>
        <BrandMark onHero size={isDesk ? 112 : phoneMarkSize} />
        <AppText variant="display" color="onHero">
          Tapak
        </AppText>
      </View>
      <AppText variant={isDesk ? 'body' : 'small'} color="onHeroSecondary" align="center">
        {t('tagline')}
      </AppText>
    </View>
  );
}

/** The brand above the form's card on a phone, and beside it on a desk. */
export function SignInFrame({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: palette.heroGradient[0] }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[isDesk && styles.deskContent, { paddingBottom: insets.bottom }]}
      >
        <LinearGradient colors={palette.heroGradient} style={[styles.hero, isDesk && styles.fill]}>
          <View style={styles.languageToggle}>
            <LanguageToggle />
          </View>
          <Brand />
        </LinearGradient>
        <View style={[styles.formArea, isDesk ? styles.fill : styles.overlap]}>
          <Panel style={styles.card}>{children}</Panel>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deskContent: { flexGrow: 1, flexDirection: 'row' },
  hero: { padding: SPACE.lg, paddingBottom: CARD_OVERLAP + SPACE.xxxl },
  languageToggle: { alignSelf: 'flex-end' },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  logo: { alignItems: 'center', gap: SPACE.xs },
  // Keeps the whole form on a small screen.
  inlineLogo: { flexDirection: 'row', gap: SPACE.md, marginTop: SPACE.sm },
  formArea: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  overlap: { marginTop: -CARD_OVERLAP - SPACE.lg },
  card: { width: '100%', maxWidth: 420, gap: SPACE.lg, padding: SPACE.xl, paddingBottom: SPACE.sm },
});
