import type { RowLocation } from '@tapak/core/api/imports';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, FlexRow, Icon, Panel } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RADIUS, SPACE, usePalette, type Tone } from '../../../shared/theme';

interface RowListProps<Item> {
  items: readonly Item[];
  /** The number of rows that `items` cover. Defaults to one row an item. */
  listedCount?: number;
  /** Can exceed `listedCount`, which the server limits. */
  totalCount: number;
  tone: Tone;
  renderItem(item: Item): ReactNode;
}

const PAGE_SIZE = 50;

/** Items of a file, each beside the row number at which a spreadsheet shows it. */
export function RowList<Item extends RowLocation>({
  items,
  listedCount = items.length,
  totalCount,
  tone,
  renderItem,
}: RowListProps<Item>): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const palette = usePalette();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasHiddenItems = visibleCount < items.length;
  return (
    <>
      <Panel divided>
        {items.slice(0, visibleCount).map((item, index) => (
          <FlexRow key={index} accessible align="flex-start" style={styles.item}>
            <View style={[styles.location, { backgroundColor: palette.tints[tone] }]}>
              {item.row === 0 ? (
                <Icon name="file-alert-outline" color={tone} />
              ) : (
                <>
                  <AppText variant="caption" color={tone}>
                    {t('row')}
                  </AppText>
                  <AppText variant="small" weight="bold" color={tone}>
                    {item.row}
                  </AppText>
                </>
              )}
            </View>
            <View style={styles.content}>
              {item.sheet !== null && (
                <AppText variant="caption" color="secondary">
                  {t('sheet', { name: item.sheet })}
                </AppText>
              )}
              {renderItem(item)}
            </View>
          </FlexRow>
        ))}
      </Panel>
      {hasHiddenItems && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasHiddenItems && totalCount > listedCount && (
        <AppText variant="small" color="secondary" align="center">
          {t('truncated', { listed: formatNumber(listedCount), total: formatNumber(totalCount) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACE.md },
  location: {
    minWidth: 46,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  content: { flex: 1, alignSelf: 'center' },
});
