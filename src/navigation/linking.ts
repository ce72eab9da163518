import type { LinkingOptions } from '@react-navigation/native';

import { routes } from './routes';
import type { StackParams } from './types';

const stackPaths = Object.entries(routes).flatMap(([name, { path }]) =>
  path ? [[name, path]] : [],
);

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['fernwell://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(stackPaths),
      Tabs: {
        screens: {
          Home: 'home',
          Programs: 'programs',
          Search: 'search',
          Progress: 'progress',
          Profile: 'profile',
        },
      },
    },
  },
};
