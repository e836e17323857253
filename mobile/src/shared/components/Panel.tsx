import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import { Divider } from './flexLayout';

interface SectionTitleProps {
  title: string;
  /** A string is shown as secondary text. */
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" aria-level={2} weight="bold" style={styles.title}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="small" color="secondary" style={styles.title}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

interface PanelProps extends Partial<SectionTitleProps> {
  /** Draws a line between children, such as `DetailRow`s and `MenuRow`s, in place of a gap. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The card on which content sits. */
export function Panel({ title, trailing, divided, style, children }: PanelProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: palette.card, boxShadow: palette.cardShadow },
        style,
      ]}
    >
      {title !== undefined && <SectionTitle title={title} trailing={trailing} />}
      {divided ? (
        <View style={styles.rows}>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  // Rows bring their own vertical padding.
  rows: { marginVertical: -SPACE.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  title: { flexShrink: 1 },
});
