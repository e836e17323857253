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
        renderItem={(item) => <ListCard {...getCard(item)} onPress={() => onPressItem(item)} />}
        columns={props.columns}
        onPressRow={onPressItem}
        empty={search.debouncedText ? { icon: 'magnify', title: t('noMatches') } : props.empty}
      />
    </ScreenFrame>
  );
}
