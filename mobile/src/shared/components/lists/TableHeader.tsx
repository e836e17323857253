import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE, TOUCH_TARGET, useAppearance } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getCellStyle, type TableColumn, type TableSort } from './tableColumn';

interface TableHeaderProps<Item> {
  columns: readonly TableColumn<Item>[];
  sort?: TableSort;
  onSort?(key: string): void;
  /** For `stacked` rows: each title takes only the width that it needs. */
  stacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TableHeader<Item>({
  columns,
  sort,
  onSort,
  stacked = false,
  style,
}: TableHeaderProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useAppearance();
  return (
    <View style={[styles.header, stacked && styles.stackedHeader, style]}>
      {columns.map((column) => {
        const isSortable = onSort !== undefined && column.getSortValue !== undefined;
        const isSorted = sort?.key === column.key;
        const cellStyle = stacked ? styles.stackedTitle : getCellStyle(column, textScale);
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
            style={cellStyle}
          >
            {title}
          </Touchable>
        ) : (
          <View key={column.key} style={cellStyle}>
            {title}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: SPACE.md },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  titleText: { flexShrink: 1 },
  stackedHeader: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 0 },
  stackedTitle: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
