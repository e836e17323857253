import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE, useAppearance } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { getCellStyle, type TableColumn } from './tableColumn';

interface TableRowProps<Item> {
  columns: readonly TableColumn<Item>[];
  item: Item;
  onPress?(item: Item): void;
  /** Gives the first column the full width, and puts the others below it, with their titles. */
  stacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
  stacked = false,
  style,
}: TableRowProps<Item>): ReactElement {
  const { palette, textScale } = useAppearance();
  const rowStyle = [
    styles.row,
    stacked && styles.stackedRow,
    { backgroundColor: palette.card, borderColor: palette.line },
    style,
  ];
  const cells = columns.map((column, index) => {
    const content = column.renderCell(item);
    const isText = typeof content === 'string' || typeof content === 'number';
    const hasTitle = stacked && index > 0;

    return (
      <View
        key={column.key}
        style={[!stacked && getCellStyle(column, textScale), hasTitle && styles.titledCell]}
      >
        {hasTitle && (
          <AppText variant="caption" color="secondary">
            {column.title}
          </AppText>
        )}
        {isText ? (
          <AppText
            variant="small"
            weight={index === 0 ? 'semibold' : 'regular'}
            align={column.align}
          >
            {content}
          </AppText>
        ) : (
          content
        )}
      </View>
    );
  });
  return onPress ? (
    <Touchable onPress={() => onPress(item)} style={rowStyle}>
      {cells}
    </Touchable>
  ) : (
    <View style={rowStyle}>{cells}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  stackedRow: { flexDirection: 'column', gap: 2 },
  titledCell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
