import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '../theme';

/** The height of what overlaps the bottom of the screen: the tab bar, or the system's home bar. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return tabBarHeight === undefined || isDesk ? insets.bottom : tabBarHeight;
}
