import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  PagedList,
  ScreenFrame,
  SearchField,
  type ButtonAction,
  type MenuRowProps,
  type MessageViewProps,
  type PagedQuery,
  type TableColumn,
} from '../../../shared/components';
import type { SearchText } from '../../../shared/hooks';
import { useIsCompact } from '../../../shared/theme';

interface SettingsListProps<Item> {
  title: string;
  subtitle?: string;
  addAction?: ButtonAction;
  headerActions?: ReactNode;
  search: SearchText;
  searchLabel: string;
  filters?: ReactNode;
  query: PagedQuery<Item>;
  /** The item as a card, on a phone. */
  getCard(item: Item): MenuRowProps;
  /** The item as a table row, on a desk. */
  columns: TableColumn<Item>[];
  onPressItem(item: Item): void;
  empty: MessageViewProps;
}

/** The searchable, paged list screen that every kind of setting has. */
export function SettingsList<Item extends { id: string }>(
  props: SettingsListProps<Item>,
): ReactElement {
  const { search, getCard, onPressItem } = props;
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  // On a compact screen `trailing` fits beside only some titles, so it goes below all of them.
  function renderCard(item: Item): ReactElement {
    const { trailing, children, ...cardProps } = getCard(item);
    return (
      <ListCard {...cardProps} trailing={!isCompact && trailing} onPress={() => onPressItem(item)}>
        {children}
        {isCompact && trailing}
      </ListCard>
    );
  }

  return (
    <ScreenFrame
      title={props.title}
      subtitle={props.subtitle}
      actions={props.headerActions}
      floatingAction={props.addAction}
      scroll={false}
      width="wide"
    >
      <PagedList
        query={props.query}
        getKey={(item) => item.id}
        header={
          <>
            <SearchField label={props.searchLabel} value={search.text} onChange={search.setText} />
            {props.filters}
          </>
        }
        renderItem={renderCard}
        columns={props.columns}
        onPressRow={onPressItem}
        empty={search.debouncedText ? { icon: 'magnify', title: t('noMatches') } : props.empty}
      />
    </ScreenFrame>
  );
}
