import { useQuery } from '@tanstack/react-query';

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated every minute and on foreground. Handlers call `new Date()` instead. */
export function useNow(): Date {
  return useQuery({
    queryKey: ['now'],
    queryFn: () => new Date(),
    initialData: () => new Date(),
    staleTime: UPDATE_INTERVAL_MS,
    refetchInterval: UPDATE_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  }).data;
}
