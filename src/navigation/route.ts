import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface Route {
  /** The deep link's path. A route without one cannot be opened by a link. */
  path?: string;
  access: 'anyone' | 'visitor' | 'member';
  /** Loads the screen's module on first use, which keeps it out of the app's start. */
  getComponent(): ComponentType;
  /** Set for a screen that uses Gesture Handler, which is otherwise kept out of the app's start. */
  hasGestures?: true;
  options?: NativeStackNavigationOptions;
}

export type Routes<Params> = Record<keyof Params, Route>;
