import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, useIsCompact, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, IconBadge, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of `icon`, as a thumbnail does. */
  leading?: ReactNode;
  /** Takes the place of the chevron, and wraps below the text where the row is too narrow. */
  trailing?: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function MenuRow(props: MenuRowProps): ReactElement {
  const { title, subtitle, icon, tone, leading, trailing, onPress, style, children } = props;
  const isCompact = useIsCompact();
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.text, isCompact && styles.compactText]}>
          <AppText weight="semibold">{title}</AppText>
          {subtitle ? (
            <AppText variant="small" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

/** A `MenuRow` on a card of its own: the usual item of a list on a phone. */
export function ListCard({ style, ...rowProps }: MenuRowProps): ReactElement {
  const palette = usePalette();
  return (
    <MenuRow
      {...rowProps}
      style={[styles.card, { backgroundColor: palette.card, boxShadow: palette.cardShadow }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  // Sized by its content, the text never narrows for `trailing`, which would break a long word.
  compactText: { flexBasis: 'auto' },
  card: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.card },
});
