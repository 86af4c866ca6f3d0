import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePlaybackValue, type Playback } from '../usePlayback';

/** Stands in until the stream has shown its first frame. */
export function Poster({ playback, url }: { playback: Playback; url: string }) {
  const ready = usePlaybackValue(playback, ({ status }) => status === 'ready');
  const [done, setDone] = useState(false);
  if (ready && !done) setDone(true);
  return done ? null : <Image aria-hidden source={{ uri: url }} style={StyleSheet.absoluteFill} />;
}
