import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { FONT_FAMILIES, RADIUS, usePalette } from '../theme';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: palette.danger }, style]}>
      <Text allowFontScaling={false} style={[styles.count, { color: palette.onPrimary }]}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 19, paddingHorizontal: 5, alignItems: 'center', borderRadius: RADIUS.round },
  count: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 19 },
});
