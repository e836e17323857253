import { useRef, useState, type RefAttributes } from 'react';
import { Platform, type ScrollView, type ScrollViewProps } from 'react-native';

const CONTROL_SELECTOR = '[tabindex="0"], input, textarea';

/**
 * Returns props that let a browser's keyboard scroll a `ScrollView` that holds only text.
 * One that holds a control scrolls from that control, and takes no Tab stop of its own.
 */
export function useScrollTabStop(): ScrollViewProps & RefAttributes<ScrollView> {
  const ref = useRef<ScrollView>(null);
  const [isTabStop, setIsTabStop] = useState(false);
  if (Platform.OS !== 'web') return {};

  function updateTabStop(): void {
    const node: HTMLElement | undefined = ref.current?.getScrollableNode();
    if (!node) return;
    setIsTabStop(node.scrollHeight > node.clientHeight && !node.querySelector(CONTROL_SELECTOR));
  }

  return { ref, tabIndex: isTabStop ? 0 : undefined, onContentSizeChange: updateTabStop };
}
