import { createContext } from 'react';
import { CONTENT_MAX_WIDTHS, SPACE } from '../theme';

interface ScreenLayout {
  maxWidth: number;
  /** Keeps the end of the content clear of the tab bar, the home bar and a floating button. */
  paddingBottom: number;
}

/** Lets a list that scrolls by itself lay out its content as its `ScreenFrame` would. */
export const ScreenLayoutContext = createContext<ScreenLayout>({
  maxWidth: CONTENT_MAX_WIDTHS.wide,
  paddingBottom: SPACE.lg,
});
