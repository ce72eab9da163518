import { useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const HERO_HEIGHT_RATIO = 0.38;

/** The header's height plus the part of the hero image that the title overlaps. */
const HEADER_CLEARANCE = 100;

interface HeroScroll {
  /** True once the hero's title has reached the floating header. */
  isPastHero: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

export function useHeroScroll(): HeroScroll {
  const [isPastHero, setIsPastHero] = useState(false);
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_RATIO;
  const threshold = heroHeight - useSafeAreaInsets().top - HEADER_CLEARANCE;
  return {
    isPastHero,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setIsPastHero(nativeEvent.contentOffset.y > Math.max(threshold, 0)),
    },
  };
}
