import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** The share of the free width; 1 by default. */
  flex?: number;
  /** A fixed width at the normal text size, in place of `flex`. */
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

export function getCellStyle<Item>(
  { flex = 1, width, align }: TableColumn<Item>,
  textScale: number,
): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width: width * textScale }),
    alignItems: align === 'right' ? 'flex-end' : 'stretch',
    justifyContent: 'center',
  };
}
