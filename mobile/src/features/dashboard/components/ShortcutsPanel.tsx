import { useNavigation } from '@react-navigation/native';
import type { RegionSummary } from '@tapak/core/api/dashboard';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  AppText,
  CountBadge,
  IconBadge,
  Panel,
  Touchable,
  type IconName,
} from '../../../shared/components';
import { usePreviousMonth } from '../../../shared/hooks';
import { RADIUS, SPACE, TOUCH_TARGET, useIsCompact } from '../../../shared/theme';
import { useUncheckedCount } from '../../review/hooks/useUncheckedCount';

interface ShortcutProps {
  icon: IconName;
  label: string;
  uncheckedCount?: number;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

function Shortcut({
  icon,
  label,
  uncheckedCount = 0,
  onPress,
  style,
}: ShortcutProps): ReactElement {
  const { t } = useTranslation('dashboard');

  return (
    <Touchable
      aria-label={
        uncheckedCount > 0 ? t('shortcut.unchecked', { label, number: uncheckedCount }) : label
      }
      onPress={onPress}
      style={[styles.shortcut, style]}
    >
      <View>
        <IconBadge icon={icon} size={44} />
        {uncheckedCount > 0 && <CountBadge count={uncheckedCount} style={styles.badge} />}
      </View>
      <AppText variant="caption" weight="semibold" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function ShortcutsPanel({
  region,
  month,
}: {
  region: RegionSummary;
  month: IsoMonth;
}): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const uncheckedCount = useUncheckedCount(region.id, month);
  const isCompact = useIsCompact();
  const previousMonth = usePreviousMonth();
  // The current month cannot be finalised, so its progress would always be zero.
  const reportMonth = month > previousMonth ? previousMonth : month;
  const villageId = region.type === 'village' ? region.id : undefined;
  const levelShortcuts: ShortcutProps[] = villageId
    ? [
        {
          icon: 'account-box-multiple-outline',
          label: t('shortcut.selfies'),
          onPress: () => navigation.navigate('VillageSelfies', { villageId }),
        },
        {
          icon: 'view-grid-outline',
          label: t('shortcut.matrix'),
          onPress: () => navigation.navigate('DayMatrix', { villageId, month }),
        },
      ]
    : [
        {
          icon: 'file-chart-outline',
          label: t('common:tabs.Reports'),
          onPress: () =>
            navigation.navigate('RegionReports', { regionId: region.id, month: reportMonth }),
        },
      ];
  const shortcuts: ShortcutProps[] = [
    ...levelShortcuts,
    {
      icon: 'shield-check-outline',
      label: t('common:tabs.Review'),
      uncheckedCount,
      onPress: () => navigation.navigate('RegionReview', { regionId: region.id, month }),
    },
    {
      icon: 'account-group-outline',
      label: t('shortcut.directory'),
      onPress: () => navigation.navigate('Directory', villageId ? { villageId } : undefined),
    },
  ];
  const hasTwoColumns = isCompact && shortcuts.length > 3;

  return (
    <Panel style={styles.panel}>
      {shortcuts.map((shortcut) => (
        <Shortcut key={shortcut.icon} {...shortcut} style={hasTwoColumns && styles.halfWidth} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    padding: SPACE.sm,
  },
  shortcut: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET + SPACE.lg,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  halfWidth: { flexBasis: '50%' },
  badge: { position: 'absolute', top: -4, right: -8 },
});
