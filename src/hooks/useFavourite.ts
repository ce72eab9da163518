import { useCallback } from 'react';

import { requireAccount, useAccount } from '../context/AuthContext';
import type { Favourite } from '../domain/models';
import { useRecordsQuery } from './useRecords';

export interface FavouriteState {
  isFavourite: boolean;
  /** Rejects when the local write fails. */
  setIsFavourite: (isFavourite: boolean) => Promise<void>;
}

export function useFavourite(sessionId: string): FavouriteState {
  const account = useAccount();
  const selectIsFavourite = useCallback(
    (favourites: Favourite[]) => favourites.some(({ id }) => id === sessionId),
    [sessionId],
  );
  const { data: isFavourite = false } = useRecordsQuery('favourites', selectIsFavourite);
  return {
    isFavourite,
    // Every list row calls this hook, so it writes to the store without a mutation observer.
    async setIsFavourite(shouldBeFavourite) {
      const { records } = requireAccount(account);
      const favourite = { id: sessionId, createdAt: new Date().toISOString() };
      if (shouldBeFavourite) await records.save('favourites', [favourite]);
      else await records.remove('favourites', [sessionId]);
    },
  };
}
