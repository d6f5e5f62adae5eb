export type PlaybackState = 'buffering' | 'playing' | 'paused' | 'failed';

export interface PlaybackStatus {
  state: PlaybackState;
  positionSeconds: number;
  /** 0 until the source has loaded, and for a live stream. */
  durationSeconds: number;
  isLive: boolean;
}

export interface PlaybackRequest {
  url: string;
  startSeconds: number;
  /** Also reports what the lock-screen controls and interruptions do. */
  onStatus: (status: PlaybackStatus) => void;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
  /** Stops the sound and removes the lock-screen controls. No method may be called afterwards. */
  release(): void;
}

export interface AudioService {
  /** Continues in the background. A recording that reaches its end is paused at position 0. */
  startPlayback(request: PlaybackRequest): Playback;
}
