import type { ComponentType } from 'react';

import type { Unsubscribe } from '../emitter';
import type { OpenVideoOutput } from '../playback/videoOutput';

export type CastConnection =
  /** `unavailable`: no receiver was found. */
  { status: 'unavailable' | 'available' } | { status: 'connected'; receiverName: string };

export interface CastMedia {
  url: string;
  title: string;
  subtitle: string;
  imageUrl: string;
  durationSec: number;
}

export interface Cast {
  /** Lets the user choose a receiver or stop casting. It fills its parent. */
  Button: ComponentType;
  /** Calls `listener` with the current connection, then on each change. */
  watchConnection(listener: (connection: CastConnection) => void): Unsubscribe;
  /** Plays `media` on the connected receiver. */
  openOutput(media: CastMedia, ...output: Parameters<OpenVideoOutput>): ReturnType<OpenVideoOutput>;
}
