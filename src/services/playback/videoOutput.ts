export interface OutputStart {
  positionSec: number;
  isPaused: boolean;
  isMuted: boolean;
}

export type OutputStatus =
  | {
      state: 'playing' | 'paused' | 'buffering' | 'ended';
      positionSec: number;
      playbackRate: number;
      /** True when the picture is on a television, which goes on playing in the background. */
      isExternal: boolean;
    }
  /** `stopped`: the television no longer holds the video. */
  | { state: 'loading' | 'stopped' | 'failed' };

/** A loaded video, on the phone or on a television. */
export interface VideoOutput {
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  setMuted(isMuted: boolean): void;
  /** Calls `onStatus` at once. Absent where the position cannot be read synchronously. */
  reportStatus?(): void;
  close(): void;
}

/**
 * Starts a video. The output calls `onStatus` at least once a second until it is closed, also while
 * paused, so that a seek made with a remote control can be told from time played.
 */
export type OpenVideoOutput = (
  start: OutputStart,
  onStatus: (status: OutputStatus) => void,
) => VideoOutput;
