import { fromBrowserFile } from './browserFile';
import type { PickedFile } from './pickedFile';
import type * as Phone from './pickers';

/** Only phones' browsers open a camera from a file field. */
export const canRecord = matchMedia('(pointer: coarse)').matches;

export const reopenFile: typeof Phone.reopenFile = () => undefined;

// expo-image-picker throws on any file whose type the browser does not know, which the server may well read.
function chooseFile(accept: string, capture?: string): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  if (capture) input.setAttribute('capture', capture);
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && fromBrowserFile(file));
    };
    input.click();
  });
}

export const pickVideo: typeof Phone.pickVideo = (source) =>
  source === 'camera'
    ? chooseFile('video/*', 'environment')
    : chooseFile('video/*,.mov,.mkv,.mts,.m2ts,.avi');

export const pickAudio = () => chooseFile('audio/*,.mp3,.m4a,.wav,.flac,.ogg,.opus');
