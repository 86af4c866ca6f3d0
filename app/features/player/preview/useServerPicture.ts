import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { combinedColor } from '@core/render/colorMath';
import type { Timeline } from '@core/timeline/timeline.schema';
import { useOnline } from '@data/connectivity';
import { api } from '../../api/api';

type Picture = Pick<Timeline, 'canvas' | 'clips' | 'color'>;

/** So that dragging a slider asks once, at its end. */
const restMs = 400;

/** iOS can brighten a view, but cannot change its contrast or saturation. */
const beyondThisDevice = ({ clips, color }: Picture) =>
  Platform.OS === 'ios' &&
  clips.some((clip) => {
    const { contrast, saturation } = combinedColor(color, clip.color);
    return contrast !== 0 || saturation !== 0;
  });

/**
 * A stream of the draft's footage as the server renders it, where the device cannot show its color. `url` is
 * only ever that of the present draft; while it is `awaited`, the proxies stand in.
 */
export function useServerPicture(projectId: string, picture: Picture) {
  const online = useOnline();
  const { canvas, color } = picture;
  // Volumes are applied on the device, like titles, music and speech.
  const request = beyondThisDevice(picture)
    ? JSON.stringify({ canvas, color, clips: picture.clips.map(({ volume, muted, ...clip }) => clip) })
    : undefined;
  const [answer, setAnswer] = useState<{ request: string; url: string }>();
  const url = answer?.request === request && online ? answer?.url : undefined;

  useEffect(() => {
    if (!request || url || !online) return;
    const stale = new AbortController();
    const body = { timeline: JSON.parse(request) as Picture };
    const timer = setTimeout(() => {
      api('POST /projects/:id/previews', { params: { id: projectId }, body, signal: stale.signal }).then(
        ({ streamUrl }) => setAnswer({ request, url: streamUrl }),
        // The notice that the color is not final stays up, and the next edit asks again.
        () => {},
      );
    }, restMs);
    return () => {
      clearTimeout(timer);
      stale.abort();
    };
  }, [projectId, request, url, online]);

  return { url, awaited: request !== undefined && !url };
}
