import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Scene } from '../core/src/suggestions/scene';
import type { Timeline } from '../core/src/timeline/timeline.schema';
import { packagePath } from '../server/src/core/paths';
import { spelling } from '../server/src/suggestions/spelling';

const folder = packagePath('training/comments');
const assetId = '00000000-0000-4000-8000-000000000001';
const unmentioned = 'Zzz';

/** Every video has a title, a voiceover and music, so that having one gives no label away. */
const timelineWith = (title: string, speech: string, speechStartMs: number): Timeline => ({
  canvas: { aspect: '9:16', fit: 'fit', fps: 30, sourceRatio: 9 / 16 },
  clips: [{ id: 'clip', assetId, inMs: 0, outMs: 30_000 }],
  texts: [
    { id: 'title', content: title, startMs: 0, endMs: 9000, x: 0.5, y: 0.2, sizePt: 96, color: '#FFFFFF' },
  ],
  speech: [{ id: 'voice', text: speech, voice: 'default', startMs: speechStartMs }],
  music: { assetId, volume: 0.6 },
  color: { brightness: 0, contrast: 0, saturation: 0 },
});

/** Each line is `label[+label]`, the title or spoken line that is meant, and the comment, with tabs between. */
export const labelledComments = (): { labels: string[]; scene: Scene }[] =>
  readdirSync(folder)
    .flatMap((file) => readFileSync(join(folder, file), 'utf8').trimEnd().split('\n'))
    .map((row, index) => {
      const [label = '', line = '', text = ''] = row.split('\t');
      const spoken = label.includes('voiceover') && !label.includes('text');
      const [title, speech] = spoken ? ['', line] : [line, ''];
      const speechStartMs = spoken || index % 3 === 0 ? 1000 : 20_000;
      const timeline = timelineWith(title || unmentioned, speech || unmentioned, speechStartMs);
      return { labels: label.split('+'), scene: { text, timeMs: 1500, timeline, spelling } };
    });
