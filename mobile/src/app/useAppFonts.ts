import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

// A phone build links the icon font natively, and Metro drops this branch from its bundle.
const ICON_FONTS =
  Platform.OS === 'web'
    ? {
        MaterialDesignIcons:
          // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import is always bundled.
          require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf') as number,
      }
    : null;

/** Returns true once text can be drawn. A font that fails to load falls back to the system's. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts({
    PlusJakartaSans_400Regular,
    PlusJakartaSans_500Medium,
    PlusJakartaSans_600SemiBold,
    PlusJakartaSans_700Bold,
    ...ICON_FONTS,
  });
  return areFontsLoaded || error !== null;
}
