import { useNavigation } from '@react-navigation/native';
import type { IsoMonth } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
import type { StackNavigation } from '../../../shared/navigation/routeTypes';
import { RADIUS, SPACE, TOUCH_TARGET, useIsCompact, usePalette } from '../../../shared/theme';
import { VillagePickerSheet } from './VillagePickerSheet';

/** Sits in the hero, and opens the Dashboard of any village below `regionId`. */
export function VillageSearchButton({
  regionId,
  month,
}: {
  regionId: string;
  month: IsoMonth;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<StackNavigation>();
  const palette = usePalette();
  const isCompact = useIsCompact();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          !isCompact && styles.outset,
          { backgroundColor: palette.heroControl },
        ]}
      >
        <Icon name="magnify" color="onHero" />
        <AppText color="onHero" weight="medium" style={styles.label}>
          {t('chooseVillage')}
        </AppText>
        <Icon name="menu-down" color="onHero" />
      </Touchable>
      {isOpen && (
        <VillagePickerSheet
          regionId={regionId}
          onSelect={(villageId) =>
            navigation.push('RegionDashboard', { regionId: villageId, month })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  // Aligns the button with the cards below, which have less padding than a regular hero.
  outset: { marginHorizontal: -SPACE.xs },
  label: { flex: 1 },
});
