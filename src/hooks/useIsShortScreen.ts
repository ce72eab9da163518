import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 640;

/** True on the smallest phones, and on any phone once large text leaves as little height. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_HEIGHT;
}
