import { useState, useSyncExternalStore } from 'react';
import { createPlayback, type PlaybackState } from './playback';

export type Playback = ReturnType<typeof createPlayback>;

/** One for each player. It never changes, and playing never re-renders the component that holds it. */
export const usePlayback = (): Playback => useState(createPlayback)[0];

/** Re-renders only when the picked value changes, so pick a primitive. */
export const usePlaybackValue = <Value>(playback: Playback, pick: (state: PlaybackState) => Value): Value =>
  useSyncExternalStore(playback.subscribe, () => pick(playback.getState()));
