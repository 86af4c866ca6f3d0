import { Asset } from 'expo-asset';
import type { FaceId } from '@core/text/faces';
import { faceAssets } from './faceAssets';

export async function readFace(face: FaceId): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(faceAssets[face]).uri);
  if (!response.ok) throw new Error(`The face ${face} was answered with ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const loadTypesetter = () => import('./typesetter');
