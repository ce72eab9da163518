import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Distance from the bottom of the window to a floating or pinned control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Bottom padding that lets scrolling content clear the home indicator and, in a tab, the tab bar. */
export function useBottomClearance(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInTab ? sizes.tabBar + spacing.xl : spacing.sm);
}
