import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme';

/** True when the system's text size leaves no room for two columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
