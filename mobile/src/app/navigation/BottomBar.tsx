import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Icon, Touchable } from '../../shared/components';
import { FONT_FAMILIES, SPACE, TOUCH_TARGET, useAppearance } from '../../shared/theme';
import { ApprovalsBadge } from './ApprovalsBadge';
import type { TabDefinition } from './tabs';

const LABEL_SIZE = 12;
/** The mean width of a tab, in multiples of the label size, at which the longest labels fit. */
const TAB_WIDTH_EMS = 4.8;

interface BottomBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

/** Tabs take the width that their labels need, so that six fit on a 320 dp screen. */
export function BottomBar({ tabs, state, navigation, insets }: BottomBarProps): ReactElement {
  const { t } = useTranslation();
  const { palette, isDark, textScale } = useAppearance();
  const { width, fontScale } = useWindowDimensions();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const fontSize = Math.min(
    LABEL_SIZE * textScale * fontScale,
    width / tabs.length / TAB_WIDTH_EMS,
  );

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { borderColor: palette.line, paddingBottom: insets.bottom },
        Platform.OS !== 'ios' && { backgroundColor: palette.card },
      ]}
    >
      {Platform.OS === 'ios' && (
        <BlurView
          intensity={100}
          tint={isDark ? 'systemChromeMaterialDark' : 'systemChromeMaterialLight'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {tabs.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} color={color} size={25} />
            <Text
              allowFontScaling={false}
              style={[styles.label, { color: palette[color], fontSize }]}
            >
              {t(`tabs.${name}`)}
            </Text>
            {name === 'Approvals' && <ApprovalsBadge style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
  },
  label: { minWidth: 40, fontFamily: FONT_FAMILIES.semibold, textAlign: 'center' },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: SPACE.xs },
});
