import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE, TOUCH_TARGET, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** The share of the free width; 1 by default. */
  flex?: number;
  /** A fixed width, in place of `flex`. */
  width?: number;
  align?: 'left' | 'right';
  /** A string or a number is wrapped in text. */
  renderCell(item: Item): ReactNode;
  /** Makes the column sortable in a `DataTable`. Null sorts last. */
  getSortValue?(item: Item): string | number | null;
}

export interface TableSort {
  key: string;
  direction: 'ascending' | 'descending';
}

function getCellStyle<Item>({ flex = 1, width, align }: TableColumn<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    alignItems: align === 'right' ? 'flex-end' : 'stretch',
    justifyContent: 'center',
  };
}

interface TableHeaderProps<Item> {
  columns: readonly TableColumn<Item>[];
  sort?: TableSort;
  onSort?(key: string): void;
  style?: StyleProp<ViewStyle>;
}

export function TableHeader<Item>({
  columns,
  sort,
  onSort,
  style,
}: TableHeaderProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, style]}>
      {columns.map((column) => {
        const isSortable = onSort !== undefined && column.getSortValue !== undefined;
        const isSorted = sort?.key === column.key;
        const title = (
          <View style={styles.title}>
            <AppText
              variant="caption"
              weight="semibold"
              color={isSorted ? 'primary' : 'secondary'}
              align={column.align}
              style={styles.titleText}
            >
              {column.title}
            </AppText>
            {isSortable && !isSorted && <Icon name="unfold-more-horizontal" size={14} />}
            {isSorted && (
              <Icon
                name={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
                color="primary"
                size={14}
              />
            )}
          </View>
        );
        return isSortable ? (
          <Touchable
            key={column.key}
            aria-label={t('sortBy', { column: column.title })}
            onPress={() => onSort(column.key)}
            style={getCellStyle(column)}
          >
            {title}
          </Touchable>
        ) : (
          <View key={column.key} style={getCellStyle(column)}>
            {title}
          </View>
        );
      })}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: readonly TableColumn<Item>[];
  item: Item;
  onPress?(item: Item): void;
  style?: StyleProp<ViewStyle>;
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
  style,
}: TableRowProps<Item>): ReactElement {
  const palette = usePalette();
  const rowStyle = [
    styles.row,
    { backgroundColor: palette.card, borderColor: palette.line },
    style,
  ];
  const cells = columns.map((column, index) => {
    const content = column.renderCell(item);
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <View key={column.key} style={getCellStyle(column)}>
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

/** A cell with a second line, such as a name above a position. */
export function TwoLineCell({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string | null;
}): ReactElement {
  return (
    <>
      <AppText variant="small" weight="bold">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: SPACE.md },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  titleText: { flexShrink: 1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
});
