import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark, FlexRow } from '../shared/components';
import { SPACE, useAppearance } from '../shared/theme';

/** The frame of the few views that appear outside the navigator. */
export function LaunchFrame({ children }: { children: ReactNode }): ReactElement {
  const { palette, isDark } = useAppearance();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: palette.page }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACE.lg, paddingBottom: insets.bottom + SPACE.lg },
      ]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <FlexRow justify="center">
        <BrandMark size={44} />
        <AppText role="heading" variant="title">
          Tapak
        </AppText>
      </FlexRow>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl, paddingHorizontal: SPACE.lg },
});
