import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState, type StyleProp, type ViewStyle } from 'react-native';
import { canvasRatio } from '@core/timeline/canvas';
import type { Timeline } from '@core/timeline/timeline.schema';
import { onOnlineChange } from '@data/connectivity';
import { BufferingSign } from './BufferingSign';
import { FootagePicture } from './preview/FootagePicture';
import { MissingFootage } from './preview/MissingFootage';
import { startPreviewEngine, type PreviewEngine } from './preview/previewEngine';
import { reelOf, type Playables } from './preview/reel';
import { Stage } from './Stage';
import { TitleLayer } from './titles/TitleLayer';
import type { Playback } from './usePlayback';

interface Props {
  playback: Playback;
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
  timeline,
  media,
  speech: voices,
  showOriginalColor,
  children,
  style,
}: Props) {
  const { canvas, clips, music, speech, texts } = timeline;
  const engine = usePreviewEngine(playback);
  const reel = useMemo(
    () => reelOf({ canvas, clips, music, speech }, media, voices),
    [canvas, clips, music, speech, media, voices],
  );
  useLayoutEffect(() => engine?.load(reel), [engine, reel]);

  const picture = engine && (
    <>
      <FootagePicture engine={engine} timeline={timeline} colored={!showOriginalColor} />
      <MissingFootage engine={engine} clips={clips} media={media} />
      <TitleLayer playback={playback} texts={texts} canvas={canvas} />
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
