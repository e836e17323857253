import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** The spinner stays until a returned promise settles. */
  onRefresh(): unknown;
}

export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    // On Android, ScrollView passes itself to its refresh control as `children`.
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      colors={[palette.primary]}
      tintColor={controlProps.tintColor ?? palette.primary}
      progressBackgroundColor={palette.card}
    />
  );
}
