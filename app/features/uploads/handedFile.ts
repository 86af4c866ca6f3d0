import type { PickedFile } from './pickedFile';

let handed: PickedFile | undefined;

/** Passes a file to the next screen, since an address cannot carry one. */
export const handOver = (file: PickedFile) => void (handed = file);

export function takeHandedFile(): PickedFile | undefined {
  const file = handed;
  handed = undefined;
  return file;
}
