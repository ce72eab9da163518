import { useCallback } from 'react';

import type { Favourite } from '../domain/models';
import { useRecordsQuery, useRemoveRecordsMutation, useSaveRecordsMutation } from './useRecords';

export interface FavouriteState {
  isFavourite: boolean;
  /** Rejects when the local write fails. */
  setIsFavourite: (isFavourite: boolean) => Promise<void>;
}

export function useFavourite(sessionId: string): FavouriteState {
  const selectIsFavourite = useCallback(
    (favourites: Favourite[]) => favourites.some(({ id }) => id === sessionId),
    [sessionId],
  );
  const { data: isFavourite = false } = useRecordsQuery('favourites', selectIsFavourite);
  const { mutateAsync: saveFavourites } = useSaveRecordsMutation('favourites');
  const { mutateAsync: removeFavourites } = useRemoveRecordsMutation('favourites');
  return {
    isFavourite,
    setIsFavourite: (shouldBeFavourite) =>
      shouldBeFavourite
        ? saveFavourites([{ id: sessionId, createdAt: new Date().toISOString() }])
        : removeFavourites([sessionId]),
  };
}
