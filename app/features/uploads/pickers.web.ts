import { fromBrowserFile } from './browserFile';
import type { PickedFile } from './pickedFile';
import type * as Phone from './pickers';

/** Only phones' browsers open a camera from a file field. */
export const canRecord = matchMedia('(pointer: coarse)').matches;

export const reopenFile: typeof Phone.reopenFile = () => undefined;

// expo-image-picker throws on any file whose type the browser does not know, which the server may well read.
function chooseFiles(accept: string, attributes: Record<string, string> = {}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari forgets an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Promise.all([...(input.files ?? [])].map(fromBrowserFile)));
    };
    input.click();
  });
}

const videoTypes = 'video/*,.mov,.mkv,.mts,.m2ts,.avi';

export const pickVideo: typeof Phone.pickVideo = async (source) =>
  (await chooseFiles(videoTypes, source === 'camera' ? { capture: 'environment' } : {}))[0];

export const pickVideos: typeof Phone.pickVideos = () => chooseFiles(videoTypes, { multiple: '' });

export const pickAudio = async () => (await chooseFiles('audio/*,.mp3,.m4a,.wav,.flac,.ogg,.opus'))[0];
