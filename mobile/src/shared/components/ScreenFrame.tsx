import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useHardwareBack } from '../hooks';
import { CONTENT_MAX_WIDTHS, RADIUS, SPACE, useAppearance, useIsDesk } from '../theme';
import { Button, type ButtonAction } from './Button';
import { HeaderBar, type HeaderProps } from './HeaderBar';
import { HeroHeader } from './HeroHeader';
import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';
import { ScreenLayoutContext } from './screenLayout';
import { useScrollTabStop } from './useScrollTabStop';

const FLOATING_BUTTON_CLEARANCE = 72;

export interface ScreenFrameProps extends HeaderProps {
  /** Replaces the header with a gradient that scrolls with the content and lies under its first card. */
  hero?: { eyebrow?: string; content?: ReactNode };
  /** Stays above the keyboard. Holds the screen's main action. */
  footer?: ReactNode;
  /** A floating button on a phone, and a header button on a desk. */
  floatingAction?: ButtonAction;
  onRefresh?(): unknown;
  /** False where the child scrolls by itself, as `PagedList` does. The child then gets no padding. */
  scroll?: boolean;
  /** The content's maximum width on a desk. */
  width?: keyof typeof CONTENT_MAX_WIDTHS;
  children?: ReactNode;
}

/** Names the browser tab after a pushed screen, and returns its Back handler. */
function useStackEntry(title: string): (() => void) | undefined {
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  useEffect(() => {
    if (!isTab) navigation.setOptions({ title });
  }, [navigation, isTab, title]);
  return isTab || isFirstRoute ? undefined : navigation.goBack;
}

/** The root of every screen: header, safe areas, keyboard avoidance, scrolling and footer. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { title, subtitle, hero, footer, floatingAction, onRefresh, children } = props;
  const { scroll = true, width = 'narrow' } = props;
  const { palette, isDark } = useAppearance();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isDesk = useIsDesk();
  const isFocused = useIsFocused();
  const goBack = useStackEntry(title);
  const tabStopProps = useScrollTabStop();
  useHardwareBack(props.onBack);

  const hasFloatingButton = floatingAction !== undefined && !isDesk;
  const maxWidth = CONTENT_MAX_WIDTHS[width];
  const paddingBottom =
    SPACE.lg + (footer ? 0 : bottomInset) + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const actions = (
    <>
      {props.actions}
      {floatingAction && isDesk && <Button icon="plus" size="small" {...floatingAction} />}
    </>
  );
  const headerProps = { title, subtitle, actions, onBack: props.onBack ?? goBack };
  const heroHeader = hero && (
    <HeroHeader {...headerProps} eyebrow={hero.eyebrow} maxWidth={maxWidth}>
      {hero.content}
    </HeroHeader>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      {hero && scroll && (
        <View style={[styles.overscroll, { backgroundColor: palette.heroGradient[0] }]} />
      )}
      {isFocused && <StatusBar style={hero || isDark ? 'light' : 'dark'} />}
      <View
        style={{
          height: insets.top,
          backgroundColor: hero ? palette.heroGradient[0] : palette.card,
        }}
      />
      {!hero && <HeaderBar {...headerProps} />}
      <OfflineBanner />
      {scroll ? (
        <ScrollView
          {...tabStopProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { backgroundColor: palette.page }]}
          refreshControl={
            onRefresh && <PullToRefresh onRefresh={onRefresh} tintColor={hero && palette.onHero} />
          }
        >
          {heroHeader}
          <View style={[styles.content, { maxWidth, paddingBottom }]}>{children}</View>
        </ScrollView>
      ) : (
        <ScreenLayoutContext value={{ maxWidth, paddingBottom }}>
          {heroHeader}
          <View style={styles.fill}>{children}</View>
        </ScreenLayoutContext>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: palette.card,
              borderColor: palette.line,
              paddingBottom: bottomInset,
            },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
      {hasFloatingButton && (
        <Button
          icon="plus"
          {...floatingAction}
          style={[
            styles.floatingButton,
            { bottom: bottomInset + SPACE.lg, boxShadow: palette.floatingShadow },
          ]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // What iOS reveals above the hero when the content is pulled down.
  overscroll: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: SPACE.md, padding: SPACE.lg },
  footer: { borderTopWidth: 1 },
  footerContent: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTHS.narrow,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  floatingButton: {
    position: 'absolute',
    right: SPACE.lg,
    minHeight: 56,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.card,
  },
});
