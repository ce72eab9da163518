import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useProgramsQuery } from '../../hooks/usePrograms';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import type { TabScreenProps } from '../../navigation/types';
import { radii, sizes } from '../../theme';
import { Greeting } from './Greeting';
import { HomeSections } from './HomeSections';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { data, isError, isRetrying, retry } = useProgramsQuery();
  const refreshAll = useRefreshAll();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      refreshControl={<PullToRefresh onRefresh={refreshAll} />}
      header={
        <ScreenHeader
          left={
            <IconButton
              icon="heart"
              color="accent"
              label="Favourites"
              onPress={() => navigation.navigate('Favourites')}
            />
          }
          center={<Logo />}
          right={
            <IconButton
              icon="calendar"
              color="accent"
              label="Planner"
              onPress={() => navigation.navigate('Planner')}
            />
          }
        />
      }
    >
      <Greeting />
      {data && <HomeSections data={data} />}
      {!data && isError && <ErrorState onRetry={retry} isRetrying={isRetrying} />}
      {!data && !isError && (
        <SkeletonGroup>
          <Skeleton height={sizes.heroCard} radius={radii.lg} />
          <Skeleton width="60%" height={22} />
          <Skeleton height={44} radius={radii.pill} />
          <Skeleton height={130} />
        </SkeletonGroup>
      )}
    </ScrollScreen>
  );
}
