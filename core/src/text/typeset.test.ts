import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { canvasSize } from '../timeline/canvas';
import { fontIds, textAlignments, textBackings } from '../timeline/options';
import { contrastRatio } from './contrast';
import { estimateTextBox } from './estimateBox';
import { faceFiles } from './faces';
import { FontShelf } from './fontShelf';
import { paragraphShaper } from './shaping';
import { letteringOf } from './textLook';
import { typeset } from './typeset';

const { resolve } = createRequire(import.meta.url);
const readFace = (face) => readFile(resolve(faceFiles[face]));
const shelf = new FontShelf(readFace);
const canvas = { aspect: '9:16', fit: 'fit', fps: 30, sourceRatio: 1 };
const aText = (fields) => ({ x: 0.5, y: 0.5, sizePt: 80, color: '#ffffff', ...fields });

async function set(fields) {
  const lettering = letteringOf(aText(fields), canvas);
  await shelf.prepare(lettering);
  return { lettering, ...typeset(lettering, shelf) };
}

/** Left to right, as they stand on the screen. */
async function glyphsOf(content) {
  const { lettering } = await set({ content });
  return paragraphShaper(content, lettering, shelf)
    .shape({ start: 0, end: content.length })
    .glyphs.map(({ glyph }) => glyph);
}

const words = [
  'Order',
  'ahead',
  'WWWWWWWWWWWWWWWWWWWWWWWW',
  '50%',
  `"it's"`,
  'C:\\new',
  '今日は、',
  'ちょっと',
  '「新作」',
  'مرحبا',
  'שלום',
  '🎉',
  '👨‍👩‍👧',
  'e\u0301',
  ' ',
  ' ',
  ' ',
  '\n',
];
const anyTitle = fc.record({
  content: fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 14 })
    .map((parts) => parts.join('')),
  sizePt: fc.integer({ min: 12, max: 140 }),
  wrapWidth: fc.double({ min: 0.4, max: 1, noNaN: true }),
  font: fc.constantFrom(...fontIds),
  align: fc.constantFrom(...textAlignments),
  backing: fc.constantFrom(...textBackings),
});
const forAnyTitle = (check) => fc.assert(fc.asyncProperty(anyTitle, check));
const withoutSpace = (text) => text.normalize('NFC').replace(/\s/g, '');

describe('any title', () => {
  test('keeps every character, in order', () =>
    forAnyTitle(async (fields) => {
      const { lines, missing } = await set(fields);
      expect(withoutSpace(lines.join(''))).toBe(withoutSpace(fields.content));
      expect(missing).toEqual([]);
    }));

  test('stays within its wrap width, kerning aside', () =>
    forAnyTitle(async (fields) => {
      const { width, lettering } = await set(fields);
      expect(width).toBeLessThanOrEqual(lettering.maxWidth * 1.01);
    }));

  test('breaks the same when its size and its wrap width are halved together', () =>
    forAnyTitle(async (fields) => {
      const half = await set({ ...fields, sizePt: fields.sizePt / 2, wrapWidth: fields.wrapWidth / 2 });
      expect(half.lines).toEqual((await set(fields)).lines);
    }));

  test('keeps its ink within its bleed', () =>
    forAnyTitle(async (fields) => {
      const { shapes, width, height, bleed } = await set({ ...fields, backing: 'shadow' });
      for (const { path, strokeWidth = 0 } of shapes.slice(7)) {
        const numbers = path.match(/-?[\d.]+/g).map((digits) => Math.abs(digits) + strokeWidth / 2);
        expect(numbers.every((at, index) => at <= (index % 2 ? height : width) / 2 + bleed)).toBe(true);
      }
    }));

  test('of any characters at all gives finite shapes', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({
          unit: fc.oneof(
            fc.string({ unit: 'binary', maxLength: 1 }),
            fc.integer({ min: 0, max: 0x30ff }).map((code) => String.fromCodePoint(code)),
          ),
          maxLength: 30,
        }),
        async (content) => {
          const { shapes, width, height } = await set({ content });
          expect(width + height).toBeLessThan(Infinity);
          expect(shapes.map(({ path }) => path).join('')).not.toMatch(/NaN|Infinity|undefined/);
        },
      ),
    ));

  test('has by default an outline that contrasts with its letters', () =>
    fc.assert(
      fc.asyncProperty(fc.stringMatching(/^#([0-9a-f]{3}){1,2}$/), async (color) => {
        const [outline, letters] = (await set({ content: 'Sale', color })).shapes;
        expect(outline.strokeWidth).toBeGreaterThan(0);
        expect(contrastRatio(outline.color, letters.color)).toBeGreaterThanOrEqual(4.5);
      }),
    ));
});

describe('lines', () => {
  test('break between words, and where the writer broke them', async () => {
    const { lines } = await set({ content: 'Order ahead and skip the line\r\n\nToday', wrapWidth: 0.6 });
    expect(lines).toEqual(['Order ahead', 'and skip the line', '', 'Today']);
  });

  test('of Japanese never start with a closing mark or small kana, nor end with an opening one', async () => {
    for (let characters = 5; characters <= 13; characters++) {
      const content = '今日は、とてもいい天気ですね。ちょっと「カフェ」に行きましょう！';
      const { lines } = await set({ content, wrapWidth: (characters * 80 + 1) / 1080 });
      expect(lines.length).toBeGreaterThan(2);
      for (const line of lines) expect(line).not.toMatch(/^[、。」ょっェ！]|「$/);
    }
  });

  test.each([
    ['left', -1],
    ['right', 1],
  ])('aligned %s put a short line on that side', async (align, side) => {
    const { shapes, width } = await set({ content: 'A long first line\n🎉', align, backing: 'none' });
    expect(side * Number(shapes.at(-1).path.match(/-?[\d.]+/)[0])).toBeGreaterThan(width / 2 - 81);
  });
});

describe('scripts', () => {
  test('Arabic letters join', async () => {
    const [alone] = await glyphsOf('ه');
    const joined = await glyphsOf('ههه');
    expect(new Set([alone, ...joined].map(({ id }) => id)).size).toBe(4);
  });

  test.each([
    ['ab אבג 12 cd', 'ab 12 גבא cd'],
    ['אב (גד) 12 ab!', '!ab 12 (דג) בא'],
    ['🎉 אב 🔥!', '!🔥 בא 🎉'],
  ])('%s stands in reading order', async (typed, onScreen) => {
    const shown = (await glyphsOf(typed)).map(({ codePoints }) => String.fromCodePoint(...codePoints));
    expect(shown.join('')).toBe(onScreen);
  });

  test.each(['👍🏽', '👨‍👩‍👧', '🇯🇵', '❤️', '1️⃣', '1\u20e3', '🏳️‍🌈', '🏳\u200d🌈', '🏃🏽‍♀️', '❤️‍🔥'])(
    '%s is one colored picture, every time',
    async (content) => {
      const first = await set({ content, backing: 'none' });
      expect(first.width).toBeCloseTo(80);
      expect(first.shapes[0].color).toMatch(/^rgb/);
      expect((await set({ content, backing: 'none' })).shapes).toEqual(first.shapes);
    },
  );

  test.each(fontIds)('%s falls back for other scripts, and names what no face has', async (font) => {
    const { missing } = await set({
      font,
      content: 'Việt Привет Ελλάδα 髙﨑 这个 한국 ไทย हिंदी ★♪→€™ ✦➤❯ 𝐒𝐀𝐋𝐄 ℋ𝒾 ሀ',
    });
    expect(missing).toEqual(['ሀ']);
  });
});

describe('faces', () => {
  test.each([
    ['Sale — “50%”', ['inter']],
    ['新作', ['inter', 'notoJapanese']],
    ['مرحبا 🎉', ['inter', 'notoArabic', 'emoji']],
  ])('for %s are the only files read', async (content, faces) => {
    const read = [];
    await new FontShelf((face) => (read.push(face), readFace(face))).prepare({ content, font: 'sans' });
    expect(read).toEqual(faces);
  });

  test('are read again after a failure', async () => {
    let online = false;
    const flaky = new FontShelf((face) => (online ? readFace(face) : Promise.reject(new Error('offline'))));
    const title = { content: 'Sale', font: 'serif' };
    await expect(flaky.prepare(title)).rejects.toThrow('offline');
    online = true;
    await flaky.prepare(title);
    expect(flaky.isReadyFor(title)).toBe(true);
  });
});

test.each(fontIds)('the estimate of a box in %s is within 12% of the real one', async (font) => {
  for (const content of [
    'Order ahead',
    'AUTUMN MENU',
    'Only $4.99 today\nand tomorrow',
    '秋の新メニュー🎉',
  ]) {
    const real = await set({ content, font });
    const { width, height } = estimateTextBox(aText({ content, font }), canvas);
    expect(Math.abs((width * canvasSize(canvas).width) / real.width - 1), content).toBeLessThan(0.12);
    expect(height * canvasSize(canvas).height).toBeCloseTo(real.height);
  }
});
