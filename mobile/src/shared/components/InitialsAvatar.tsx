import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILIES, RADIUS, usePalette, type Tone } from '../theme';

/** Skips titles such as "H." and "Drs.", and the degrees after a comma. */
function abbreviateName(fullName: string): string {
  const [name = ''] = fullName.split(',');
  const words = name.split(/\s+/).filter((word) => word !== '' && !word.endsWith('.'));
  return words
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

interface InitialsAvatarProps {
  fullName: string;
  size?: number;
  tone?: Tone;
}

export function InitialsAvatar({
  fullName,
  size = 40,
  tone = 'primary',
}: InitialsAvatarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: palette.tints[tone] }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: palette[tone], fontSize: size * 0.36 }]}
      >
        {abbreviateName(fullName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  initials: { fontFamily: FONT_FAMILIES.bold },
});
