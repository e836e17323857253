import { FlashList } from '@shopify/flash-list';
import type { Page } from '@tapak/core/api/paging';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { flattenPages } from '../../../store/paging';
import { useRefetchOnScreenFocus } from '../../hooks';
import { RADIUS, SPACE, useIsDesk, usePalette } from '../../theme';
import { MessageView, type MessageViewProps } from '../MessageView';
import { FailureNotice } from '../Notice';
import { PullToRefresh } from '../PullToRefresh';
import { QueryFallback, StaleDataNotice, type QueryResult } from '../QueryView';
import { ScreenLayoutContext } from '../screenLayout';
import type { TableColumn } from './tableColumn';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';

/** The part of an infinite query hook's result that the list needs. */
export interface PagedQuery<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  /** The whole item on a phone, usually a `ListCard` with its own `onPress`. */
  renderItem(item: Item): ReactElement;
  /** Makes the list a table on a desk. */
  columns?: readonly TableColumn<Item>[];
  onPressRow?(item: Item): void;
  /** Filters and search. It scrolls with the list and stays mounted while the list reloads. */
  header?: ReactNode;
  /** Reloads what `header` shows when the list is pulled down. */
  onRefreshHeader?(): unknown;
  empty: MessageViewProps;
}

/** A list that loads pages as it scrolls. Put it in a `ScreenFrame` with `scroll={false}`. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, getKey, renderItem, onPressRow, header, onRefreshHeader, empty } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { maxWidth, paddingBottom } = useContext(ScreenLayoutContext);
  const columns = useIsDesk() ? props.columns : undefined;
  const { currentData } = query;
  const items = useMemo(() => flattenPages(currentData), [currentData]);
  const sectionStyle = [styles.section, { maxWidth }];
  useRefetchOnScreenFocus(query);

  function renderRow(item: Item, index: number): ReactElement {
    if (!columns) return <View style={[sectionStyle, styles.card]}>{renderItem(item)}</View>;
    return (
      <View style={sectionStyle}>
        <TableRow
          columns={columns}
          item={item}
          onPress={onPressRow}
          style={[styles.tableRow, index === items.length - 1 && styles.lastTableRow]}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyboardShouldPersistTaps="handled"
      // Otherwise an item added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <PullToRefresh onRefresh={() => Promise.all([query.refetch(), onRefreshHeader?.()])} />
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
      }}
      ListHeaderComponent={
        <View style={[sectionStyle, styles.header]}>
          {header}
          <StaleDataNotice query={query} />
          <View>
            {columns && items.length > 0 && (
              <TableHeader
                columns={columns}
                style={[styles.tableHeader, { backgroundColor: palette.card }]}
              />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <View style={sectionStyle}>
          {currentData ? <MessageView {...empty} /> : <QueryFallback query={query} />}
        </View>
      }
      ListFooterComponent={
        <View style={[sectionStyle, { paddingBottom }]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t('loading')}
              color={palette.primary}
              style={styles.spinner}
            />
          )}
          {query.hasNextPage && !query.isFetching && (
            <FailureNotice error={query.error} onRetry={query.fetchNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.md, paddingTop: SPACE.lg },
  card: { paddingBottom: SPACE.md },
  tableHeader: {
    paddingHorizontal: SPACE.xl,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  tableRow: { paddingHorizontal: SPACE.xl },
  lastTableRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  spinner: { padding: SPACE.lg },
});
