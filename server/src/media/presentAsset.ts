import type { MediaAsset } from '@core/api/media.routes';
import type { Language } from '@core/languages';
import { translator } from '../core/i18n';
import type { AssetFailure, AssetRow } from '../data/schema/media';
import { signTicket, type Viewer } from '../http/tickets';
import type { Services } from '../services';
import type { AssetFile } from './assetFiles';
import { chunkBytes } from './chunks';
import { playsEverywhere, playsOnTime, proxyFile } from './proxy';

/** The files of an asset that players may ask for: the name in the address, with what is stored and its type. */
export const servedFiles = {
  // iOS goes by the extension.
  'original.mp4': { file: 'original', type: 'video/mp4' },
  'original.mp3': { file: 'original', type: 'audio/mpeg' },
  'proxy.mp4': { file: 'proxy.mp4', type: 'video/mp4' },
  'proxy.m4a': { file: 'proxy.m4a', type: 'audio/mp4' },
  'filmstrip.jpg': { file: 'filmstrip.jpg', type: 'image/jpeg' },
  'speech.wav': { file: 'speech.wav', type: 'audio/wav' },
} satisfies Record<string, { file: AssetFile; type: string }>;

const originalNames: Record<string, keyof typeof servedFiles> = { mov: 'original.mp4', mp3: 'original.mp3' };

/** A `language` among the values is a code, and is named in the reader's own language. */
function failureWords({ key, values }: AssetFailure, language: Language): string {
  const names = new Intl.DisplayNames(language, { type: 'language' });
  return translator(language)(key, {
    ...values,
    language: values.language && names.of(String(values.language)),
  });
}

export function presentAsset(
  { secrets }: Services,
  viewer: Viewer,
  language: Language,
  asset: AssetRow,
): MediaAsset {
  const { id, projectId, facts, failure } = asset;
  // Addresses are tied to a project's membership, so a first video has none until its project exists.
  const base =
    projectId && asset.status === 'ready'
      ? `${viewer.origin}/files/${signTicket(secrets, { scope: 'asset', projectId, subject: id, viewer })}`
      : undefined;
  const url = (name: keyof typeof servedFiles | undefined) => (base && name ? `${base}/${name}` : null);

  const originalUrl = facts && playsOnTime(facts) ? url(originalNames[facts.container]) : null;
  let playUrl = facts && playsEverywhere(facts) ? originalUrl : null;
  if (asset.proxyStatus === 'ready') playUrl = url(asset.kind === 'speech' ? 'speech.wav' : proxyFile(asset));
  const filmstripUrl = url('filmstrip.jpg');
  return {
    ...asset,
    error: failure && failureWords(failure, language),
    chunkBytes,
    width: facts?.picture ? facts.width : null,
    height: facts?.picture ? facts.height : null,
    hasAudio: facts?.hasAudio ?? false,
    playUrl,
    originalUrl,
    filmstrip: asset.filmstrip && filmstripUrl ? { ...asset.filmstrip, url: filmstripUrl } : null,
  };
}
