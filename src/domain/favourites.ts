import type { CatalogueIndex } from './catalogue';
import type { Favourite, Session } from './models';

/** Newest favourite first, withdrawn sessions included. */
export function listFavouriteSessions(
  favourites: readonly Favourite[],
  catalogue: CatalogueIndex,
): Session[] {
  return [...favourites]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .flatMap(({ id }) => catalogue.sessionsById.get(id) ?? []);
}
