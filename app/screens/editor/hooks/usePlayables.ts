import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useApi } from '@features/api/hooks';
import type { Playables } from '@features/player/preview/reel';
import { useSources } from '../editorContext';

// Phones decode HEVC and HDR, so they need not wait for the proxy.
const playsOriginals = Platform.OS !== 'web';

/** A version's poster shows plain footage only if the version has one video and no titles, as a new project does. */
function useFootagePoster(versionId: string, enabled: boolean) {
  const version = useApi('GET /versions/:id', { params: { id: versionId } }, { enabled }).data;
  const [assetId, ...others] = new Set(version?.timeline.clips.map((clip) => clip.assetId));
  const isPlain = others.length === 0 && version?.timeline.texts.length === 0;
  return isPlain ? { assetId, url: version.thumbnailUrl } : {};
}

/** What the preview plays: `media` by asset, and `voices` by speech item. */
export function usePlayables(baseId: string): { media: Playables; voices: Playables } {
  const { assets, speech } = useSources();
  const anyMissing = [...assets.values()].some(({ playUrl }) => !playUrl);
  // A save with a title in it must not take the picture away.
  const [openedOnId] = useState(baseId);
  const { assetId: posterOf, url: posterUrl } = useFootagePoster(openedOnId, anyMissing);

  const media = useMemo(
    () =>
      Object.fromEntries(
        [...assets].map(([id, { playUrl, originalUrl, durationMs, proxyStatus }]) => [
          id,
          {
            url: playUrl ?? (playsOriginals ? originalUrl : null),
            durationMs,
            posterUrl: id === posterOf && !playUrl ? posterUrl : undefined,
            unplayable: proxyStatus === 'failed',
          },
        ]),
      ),
    [assets, posterOf, posterUrl],
  );
  const voices = useMemo(() => Object.fromEntries(speech), [speech]);
  return { media, voices };
}
