import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MessageView } from '../MessageView';
import { QueryFallback, type QueryResult } from '../QueryView';
import { RadioGroup, RadioOption, type ChoiceOption } from '../RadioGroup';
import { Sheet } from '../Sheet';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> extends ChoiceOption<Value> {
  description?: string | null;
}

export interface OptionSource<Value> {
  options: readonly SelectOption<Value>[];
  /** Makes the caller filter `options`, as for a search on the server. */
  onSearch?(text: string): void;
  /** The query that supplies `options`, for its loading and error states. */
  query?: QueryResult<unknown>;
}

interface OptionSheetProps<Value> extends OptionSource<Value> {
  title: string;
  value: Value | null;
  onSelect(option: SelectOption<Value>): void;
  onClose(): void;
}

function matchesSearch({ label, description }: SelectOption<string>, search: string): boolean {
  const text = `${label} ${description ?? ''}`.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** A searchable list of options. Open while it is mounted. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, value, query, onSearch, onSelect, onClose } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const [search, setSearch] = useState('');

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <RadioOption
        key={option.value}
        checked={isSelected}
        onPress={() => onSelect(option)}
        style={[
          styles.option,
          { backgroundColor: isSelected ? palette.tints.primary : palette.card },
        ]}
      >
        <View style={styles.fill}>
          <AppText weight={isSelected ? 'bold' : 'medium'}>{option.label}</AppText>
          {option.description ? (
            <AppText variant="small" color="secondary">
              {option.description}
            </AppText>
          ) : null}
        </View>
        {isSelected && <Icon name="check" color="primary" />}
      </RadioOption>
    );
  }

  const emptyView =
    query && query.currentData === undefined ? (
      <QueryFallback query={query} />
    ) : (
      <MessageView icon="magnify" title={t('noMatches')} />
    );

  if (!onSearch && options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.length === 0 ? (
          emptyView
        ) : (
          <RadioGroup label={title} selectOnFocus={false}>
            {options.map(renderOption)}
          </RadioGroup>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View style={styles.section}>
        <SearchField
          label={t('search')}
          value={search}
          onChange={(text) => {
            setSearch(text);
            onSearch?.(text);
          }}
        />
      </View>
      <RadioGroup label={title} selectOnFocus={false} style={styles.fill}>
        <FlatList
          data={onSearch ? options : options.filter((option) => matchesSearch(option, search))}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          ListEmptyComponent={emptyView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        />
      </RadioGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.md },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  fill: { flex: 1 },
});
