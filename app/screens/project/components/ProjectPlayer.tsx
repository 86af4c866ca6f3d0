import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { canvasRatio } from '@core/timeline/canvas';
import { useTheme } from '@design/theme';
import { useApi } from '@features/api/hooks';
import { useApproverWatching } from '@features/approvals/useApproverWatching';
import { StreamPlayer, transportHeight } from '@features/player/StreamPlayer';
import { usePlayback } from '@features/player/usePlayback';

interface Props {
  projectId: string;
  versionId: string;
  /** Without it the player fills its parent. */
  maxHeight?: number;
}

export function ProjectPlayer({ projectId, versionId, maxHeight }: Props) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const playback = usePlayback();
  const version = useApi('GET /versions/:id', { params: { id: versionId } }).data;
  useApproverWatching(projectId, versionId, playback);
  useFocusEffect(useCallback(() => () => playback.pause(), [playback]));

  const ratio = version ? canvasRatio(version.timeline.canvas) : 1;
  const box = maxHeight ? { height: Math.min(maxHeight, width / ratio + transportHeight) } : { flex: 1 };
  if (!version) return <View style={[box, { backgroundColor: colors.stage }]} />;
  const { streamUrl, thumbnailUrl, durationMs, timeline } = version;
  return (
    <StreamPlayer
      playback={playback}
      source={{ streamUrl, posterUrl: thumbnailUrl, durationMs, fps: timeline.canvas.fps, ratio }}
      style={box}
    />
  );
}
