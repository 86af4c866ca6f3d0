import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { FaceId } from '@core/text/faces';
import { faceAssets } from './faceAssets';

export async function readFace(face: FaceId): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(faceAssets[face]).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

/** fontkit asks for an ASCII decoder. The one that Expo gives Hermes knows only UTF-8, which ASCII is part of. */
class AsciiTolerantDecoder extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label === 'ascii' ? 'utf-8' : label, options);
  }
}

/** Not before a title needs it: fontkit unpacks its tables as it loads. */
export async function loadTypesetter(): Promise<typeof import('./typesetter')> {
  Object.defineProperty(globalThis, 'TextDecoder', { value: AsciiTolerantDecoder, configurable: true });
  return require('./typesetter');
}
