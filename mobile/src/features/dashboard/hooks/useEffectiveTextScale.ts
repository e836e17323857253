import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../../../shared/components';
import { useAppearance } from '../../../shared/theme';

/** The system's font scale times the app's text size, for sizing fixed cells that hold text. */
export function useEffectiveTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale * useAppearance().textScale, MAX_TEXT_SCALE);
}
