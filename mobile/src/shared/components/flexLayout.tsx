import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, useIsDesk, usePalette } from '../theme';

interface FlexRowProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Gives every child the same width. */
  equal?: boolean;
}

export function FlexRow({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  equal = false,
  style,
  children,
  ...viewProps
}: FlexRowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: SPACE[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    >
      {equal
        ? Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)
        : children}
    </View>
  );
}

interface FlexColumnProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function FlexColumn({ gap = 'md', style, ...viewProps }: FlexColumnProps): ReactElement {
  return <View {...viewProps} style={[{ gap: SPACE[gap] }, style]} />;
}

/** Lays its children side by side on a desk, and one below the other on a phone. */
export function DeskColumns({ children }: { children: ReactNode }): ReactElement {
  return useIsDesk() ? (
    <FlexRow equal gap="lg" align="flex-start">
      {children}
    </FlexRow>
  ) : (
    <FlexColumn>{children}</FlexColumn>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().line }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  cell: { flex: 1 },
  divider: { height: 1 },
});
