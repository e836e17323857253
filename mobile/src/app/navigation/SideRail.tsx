import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  BrandMark,
  FlexColumn,
  FlexRow,
  Icon,
  InitialsAvatar,
  Touchable,
  TwoLineCell,
} from '../../shared/components';
import { RADIUS, SPACE, TOUCH_TARGET, useAppearance } from '../../shared/theme';
import { useCurrentUser } from '../../store/hooks';
import { ApprovalsBadge } from './ApprovalsBadge';
import { filterByRole, TAB_DEFINITIONS } from './tabs';

const RAIL_WIDTH = 232;

interface SideRailProps {
  /** Undefined until the user has left the first tab. */
  selectedTab: string | undefined;
}

export function SideRail({ selectedTab }: SideRailProps): ReactElement {
  const { t } = useTranslation();
  const { palette, textScale } = useAppearance();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const tabs = filterByRole(TAB_DEFINITIONS, user);
  const selectedIndex = Math.max(
    0,
    tabs.findIndex((tab) => tab.name === selectedTab),
  );

  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { width: RAIL_WIDTH * textScale, backgroundColor: palette.card, borderColor: palette.line },
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <FlexRow style={styles.identity}>
          <BrandMark size={40} />
          <View style={styles.fill}>
            <AppText variant="subheading">Tapak</AppText>
            <AppText variant="caption" color="secondary">
              {user.regencyName}
            </AppText>
          </View>
        </FlexRow>
        <FlexColumn role="tablist" gap="xs" style={styles.tabs}>
          {tabs.map(({ name, icon, selectedIcon }, index) => {
            const isSelected = index === selectedIndex;
            const color = isSelected ? 'primary' : 'secondary';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
                style={[
                  styles.tab,
                  { backgroundColor: isSelected ? palette.tints.primary : palette.card },
                ]}
              >
                <Icon name={isSelected ? selectedIcon : icon} color={color} />
                <AppText weight="semibold" color={color} style={styles.fill}>
                  {t(`tabs.${name}`)}
                </AppText>
                {name === 'Approvals' && <ApprovalsBadge />}
              </Touchable>
            );
          })}
        </FlexColumn>
        <FlexRow style={styles.identity}>
          <InitialsAvatar fullName={user.fullName} />
          <View style={styles.fill}>
            <TwoLineCell title={user.fullName} subtitle={user.position} />
          </View>
        </FlexRow>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1 },
  content: { flexGrow: 1, gap: SPACE.xxl, padding: SPACE.md },
  identity: { paddingHorizontal: SPACE.xs },
  tabs: { flexGrow: 1 },
  tab: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  fill: { flex: 1 },
});
