import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../theme';
import type { TableColumn, TableSort } from './tableColumn';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';

interface DataTableProps<Item> {
  items: readonly Item[];
  columns: readonly TableColumn<Item>[];
  getKey(item: Item): string;
  onPressRow?(item: Item): void;
}

function sortItems<Item>(
  items: readonly Item[],
  columns: readonly TableColumn<Item>[],
  sort: TableSort | undefined,
): readonly Item[] {
  const getSortValue = columns.find((column) => column.key === sort?.key)?.getSortValue;
  if (!getSortValue) return items;
  const sign = sort?.direction === 'descending' ? -1 : 1;
  return [...items].sort((firstItem, secondItem) => {
    const first = getSortValue(firstItem);
    const second = getSortValue(secondItem);
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    if (typeof first === 'number' && typeof second === 'number') return sign * (first - second);
    return sign * String(first).localeCompare(String(second));
  });
}

/** A sortable table of loaded rows, at first in the order of `items`. Put it in a `Panel`. */
export function DataTable<Item>({
  items,
  columns,
  getKey,
  onPressRow,
}: DataTableProps<Item>): ReactElement {
  const [sort, setSort] = useState<TableSort>();
  const isCompact = useIsCompact();

  function toggleSort(key: string): void {
    const isAscending = sort?.key === key && sort.direction === 'ascending';
    setSort({ key, direction: isAscending ? 'descending' : 'ascending' });
  }

  return (
    <View>
      <TableHeader columns={columns} sort={sort} onSort={toggleSort} stacked={isCompact} />
      {sortItems(items, columns, sort).map((item) => (
        <TableRow
          key={getKey(item)}
          columns={columns}
          item={item}
          onPress={onPressRow}
          stacked={isCompact}
        />
      ))}
    </View>
  );
}
