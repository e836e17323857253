import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  FlexRow,
  IconButton,
  SearchField,
  Sheet,
} from '../../../shared/components';
import { useIsDesk } from '../../../shared/theme';

interface FilterBarProps {
  searchLabel: string;
  search: string;
  onSearch(text: string): void;
  activeFilterCount: number;
  onClearFilters(): void;
  /** The filters' fields: in a row on a desk, and in a sheet on a phone. */
  children: ReactNode;
}

export function FilterBar(props: FilterBarProps): ReactElement {
  const { searchLabel, search, onSearch, activeFilterCount, onClearFilters, children } = props;
  const { t } = useTranslation(['people', 'common']);
  const isDesk = useIsDesk();
  const [isOpen, setIsOpen] = useState(false);
  const searchField = <SearchField label={searchLabel} value={search} onChange={onSearch} />;
  if (isDesk) {
    return (
      <>
        {searchField}
        <FlexRow equal align="flex-end">
          {children}
        </FlexRow>
      </>
    );
  }

  return (
    <FlexRow gap="xs">
      <View style={styles.search}>{searchField}</View>
      <IconButton
        icon="tune-variant"
        color="primary"
        label={t('filters.title')}
        badgeCount={activeFilterCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('filters.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <ButtonRow>
              <Button variant="tonal" label={t('filters.clear')} onPress={onClearFilters} />
              <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
            </ButtonRow>
          }
        >
          {children}
        </Sheet>
      )}
    </FlexRow>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
