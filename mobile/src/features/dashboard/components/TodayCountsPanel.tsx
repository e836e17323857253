import { useNavigation } from '@react-navigation/native';
import type { RegionOverview } from '@tapak/core/api/dashboard';
import { countScheduled, type TodayCategory } from '@tapak/core/rules/today-counts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, CountTile, Icon, Panel, TileRow, Touchable } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { DAY_STATUS_TONES, RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../../../shared/theme';

const TILE_CATEGORIES = ['present', 'late', 'absent', 'leave'] as const;

export function TodayCountsPanel({ overview }: { overview: RegionOverview }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const palette = usePalette();
  const { formatNumber, formatZonedTime } = useFormatters();
  const { today, region } = overview;
  const scheduledCount = countScheduled(today);
  const time = formatZonedTime(overview.serverTime, overview.timezone);
  const scheduled = t('today.scheduled', {
    count: scheduledCount,
    number: formatNumber(scheduledCount),
  });

  function openNames(category: TodayCategory): void {
    navigation.navigate('TodayNames', { regionId: region.id, category });
  }

  return (
    <Panel title={t('today.title')} trailing={scheduledCount > 0 ? `${scheduled} · ${time}` : time}>
      <TileRow>
        {TILE_CATEGORIES.map((category) => (
          <CountTile
            key={category}
            value={formatNumber(today[category])}
            label={t(`category.${category}`)}
            tone={DAY_STATUS_TONES[category]}
            onPress={() => openNames(category)}
          />
        ))}
      </TileRow>
      {today.notYet > 0 && (
        <Touchable
          aria-label={`${t('category.notYet')}: ${today.notYet}`}
          onPress={() => openNames('notYet')}
          style={[styles.notYetRow, { backgroundColor: palette.tints.neutral }]}
        >
          <AppText variant="subheading">{formatNumber(today.notYet)}</AppText>
          <AppText variant="small" weight="semibold" color="secondary" style={styles.notYetLabel}>
            {t('category.notYet')}
          </AppText>
          <Icon name="chevron-right" />
        </Touchable>
      )}
      {scheduledCount === 0 && (
        <AppText variant="small" color="secondary">
          {t('today.nobodyScheduled')}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notYetRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: -6,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  notYetLabel: { flex: 1 },
});
