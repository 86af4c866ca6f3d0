import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

/** Plays a sound for as long as it is mounted. */
export function Listening({ url, onEnd }: { url: string; onEnd: () => void }) {
  // The preview shares the session, and would stop with it.
  const player = useAudioPlayer({ uri: url }, { keepAudioSessionActive: true });

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) onEnd();
    });
    return () => subscription.remove();
  }, [player, onEnd]);

  useEffect(() => {
    // Someone who taps Listen wants to hear it, whatever the ring switch says.
    void setAudioModeAsync({ playsInSilentMode: true });
    player.play();
  }, [player]);

  return null;
}
