import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** The spinner shows until the promise settles. The caller's query reports any failure. */
  onRefresh: () => Promise<unknown>;
  /** Moves the spinner below the status bar, for a list that starts under it. */
  isFullBleed?: boolean;
}

export function PullToRefresh({ onRefresh, isFullBleed, ...controlProps }: PullToRefreshProps) {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  // Android passes the scroll view and its style through `controlProps`.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={isFullBleed ? insets.top : undefined}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
