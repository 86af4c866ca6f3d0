import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState, type StyleProp, type ViewStyle } from 'react-native';
import { canvasRatio } from '@core/timeline/canvas';
import type { Timeline } from '@core/timeline/timeline.schema';
import { onOnlineChange } from '@data/connectivity';
import { BufferingSign } from './BufferingSign';
import { ColorPending } from './preview/ColorPending';
import { FootagePicture } from './preview/FootagePicture';
import { MissingFootage } from './preview/MissingFootage';
import { startPreviewEngine, type PreviewEngine } from './preview/previewEngine';
import { reelOf, type Playables } from './preview/reel';
import { useServerPicture } from './preview/useServerPicture';
import { Stage } from './Stage';
import { TitleLayer } from './titles/TitleLayer';
import type { Playback } from './usePlayback';

interface Props {
  playback: Playback;
  projectId: string;
  timeline: Timeline;
  /** Videos and music, by asset id. */
  media: Playables;
  /** By speech item id. */
  speech: Playables;
  /** For "hold to compare". */
  showOriginalColor?: boolean;
  /** Lies exactly over the picture. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function usePreviewEngine(playback: Playback): PreviewEngine | undefined {
  const [engine, setEngine] = useState<PreviewEngine>();
  useLayoutEffect(() => {
    const started = startPreviewEngine(playback);
    setEngine(started);
    return started.stop;
  }, [playback]);
  useEffect(() => onOnlineChange((online) => online && engine?.retry()), [engine]);
  useEffect(() => {
    // Out of sight the clock stops ticking, and a deck would play on past its cut.
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && playback.pause());
    return () => listener.remove();
  }, [playback]);
  return engine;
}

/** An unsaved timeline, played on the device over the proxies. */
export function PreviewPlayer({
  playback,
  projectId,
  timeline,
  media,
  speech: voices,
  showOriginalColor,
  children,
  style,
}: Props) {
  const { canvas, clips, music, speech, texts } = timeline;
  const engine = usePreviewEngine(playback);
  const serverPicture = useServerPicture(projectId, timeline);
  const renderedUrl = showOriginalColor ? undefined : serverPicture.url;
  const reel = useMemo(
    () => reelOf({ canvas, clips, music, speech }, media, voices, renderedUrl),
    [canvas, clips, music, speech, media, voices, renderedUrl],
  );
  useLayoutEffect(() => engine?.load(reel), [engine, reel]);

  const picture = engine && (
    <>
      <FootagePicture engine={engine} timeline={timeline} colored={!showOriginalColor && !renderedUrl} />
      <MissingFootage engine={engine} clips={clips} media={media} />
      <TitleLayer playback={playback} texts={texts} canvas={canvas} />
      {serverPicture.awaited && <ColorPending />}
    </>
  );
  return (
    <Stage
      ratio={canvasRatio(canvas)}
      picture={picture}
      notice={<BufferingSign playback={playback} />}
      style={style}
    >
      {children}
    </Stage>
  );
}
