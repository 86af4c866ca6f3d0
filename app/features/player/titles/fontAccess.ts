import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { FaceId } from '@core/text/faces';
import { faceAssets } from './faceAssets';

export async function readFace(face: FaceId): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(faceAssets[face]).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

/** Not before a title needs it: fontkit unpacks its tables as it loads. */
export async function loadTypesetter(): Promise<typeof import('./typesetter')> {
  // fontkit decodes ASCII, and the TextDecoder that Expo gives Hermes knows only UTF-8.
  const { TextDecoder } = require('@exodus/bytes/encoding-lite.js');
  Object.defineProperty(globalThis, 'TextDecoder', {
    value: TextDecoder,
    configurable: true,
    writable: true,
  });
  return require('./typesetter');
}
