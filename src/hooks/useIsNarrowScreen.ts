import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on the smallest phones, and on any phone once large text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
