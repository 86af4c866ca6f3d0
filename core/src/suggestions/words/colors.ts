import { findAll, terms, type Found } from './terms';

const namedColors = Object.entries({
  '#FF3B30': terms('red|crimson|scarlet', '赤(?!ちゃん)色?|レッド|朱色'),
  '#FF9500': terms('orange|amber', 'オレンジ色?|橙色?'),
  '#FFD60A': terms('yellow', '黄色?|イエロー'),
  '#F5C518': terms('gold|golden', '金色|ゴールド'),
  '#34C759': terms('green|lime', '緑色?|グリーン'),
  '#14B8A6': terms('teal|turquoise|mint', 'ターコイズ|ミント'),
  '#64C8FF': terms('cyan|sky blue', '水色'),
  '#0A84FF': terms('blue', '青色?|ブルー'),
  '#12308F': terms('navy', '紺色?|ネイビー'),
  '#9B3DE0': terms('purple|violet|lavender', '紫色?|パープル'),
  '#FF69B4': terms('pink|magenta', 'ピンク色?|桃色'),
  '#8B5A2B': terms('brown', '茶色|ブラウン'),
  '#FFF3D6': terms('cream|beige|ivory', 'クリーム色|ベージュ'),
  '#FFFFFF': terms('white', '(?<![面余空])白(?![飛黒とっ])色?|ホワイト'),
  '#000000': terms('black', '(?<!白)黒(?![つ潰])色?|ブラック'),
  '#999999': terms('gr[ae]y|silver', '灰色|グレー|シルバー'),
});

export const colorsIn = (folded: string): (Found & { hex: string })[] =>
  [
    ...findAll(/#(?:[\da-f]{6}|[\da-f]{3})(?![\da-z])/, folded).map((found) => ({
      ...found,
      hex: found.text.toUpperCase(),
    })),
    ...namedColors.flatMap(([hex, names]) => findAll(names, folded).map((found) => ({ ...found, hex }))),
  ].sort((a, b) => a.start - b.start);

function channelsOf(hex: string): number[] {
  const digits = hex.length === 4 ? hex.slice(1).replace(/./g, '$&$&') : hex.slice(1);
  return [0, 2, 4].map((at) => parseInt(digits.slice(at, at + 2), 16));
}

/** 0 for the same color, and about 1 between black and white. */
export function colorDistance(a: string, b: string): number {
  const other = channelsOf(b);
  return Math.hypot(...channelsOf(a).map((value, index) => value - (other[index] ?? 0))) / 442;
}

export function mixColors(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map((value, index) =>
    Math.round(value + ((target[index] ?? 0) - value) * share),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}
