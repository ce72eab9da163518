import type { Routes } from '../../navigation/route';

export type FavouritesParams = {
  Favourites: undefined;
};

export const favouritesRoutes: Routes<FavouritesParams> = {
  Favourites: {
    path: 'favourites',
    access: 'anyone',
    getComponent: () => require('./FavouritesScreen').FavouritesScreen,
  },
};
