import { findAll, terms, type Found } from './terms';

const namedColors: Record<string, [hex: string, names: RegExp]> = {
  red: ['#FF3B30', terms('red|crimson|scarlet', '赤(?!ちゃん)色?|レッド|朱色')],
  orange: ['#FF9500', terms('orange|amber', 'オレンジ色?|橙色?')],
  yellow: ['#FFD60A', terms('yellow', '黄色?|きいろ|イエロー')],
  gold: ['#F5C518', terms('gold|golden', '金色|ゴールド')],
  green: ['#34C759', terms('green|lime', '緑色?|みどり|グリーン')],
  teal: ['#14B8A6', terms('teal|turquoise|mint', 'ターコイズ|ミント')],
  cyan: ['#64C8FF', terms('cyan|sky blue', '水色')],
  blue: ['#0A84FF', terms('blue', '青色?|ブルー')],
  navy: ['#12308F', terms('navy', '紺色?|ネイビー')],
  purple: ['#9B3DE0', terms('purple|violet|lavender', '紫色?|むらさき|パープル')],
  pink: ['#FF69B4', terms('pink|magenta', 'ピンク色?|桃色')],
  brown: ['#8B5A2B', terms('brown', '茶色|ブラウン')],
  cream: ['#FFF3D6', terms('cream|beige|ivory', 'クリーム色|ベージュ')],
  white: ['#FFFFFF', terms('white', '(?<![面余空])白(?![飛黒とっ])色?|ホワイト')],
  black: ['#000000', terms('black', '(?<!白)黒(?![つ潰])色?|ブラック')],
  grey: ['#999999', terms('gr[ae]y|silver', '灰色|グレー|シルバー')],
};

export const colorsIn = (folded: string): (Found & { hex: string })[] =>
  [
    ...findAll(
      /(?:#(?:[\da-f]{6}|[\da-f]{3})|(?<=\bhex\b.* )[\da-f]{6}|\b(?=[a-f]*\d)(?=\d*[a-f])[\da-f]{6})(?![\da-z])/,
      folded,
    ).map((found) => ({
      ...found,
      hex: found.text.replace(/^#?/, '#').toUpperCase(),
    })),
    ...Object.values(namedColors).flatMap(([hex, names]) =>
      findAll(names, folded).map((found) => ({ ...found, hex })),
    ),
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

/** The English name of the nearest named color. */
export function colorNameOf(hex: string): string {
  const [nearest] = Object.entries(namedColors).sort(
    ([, [a]], [, [b]]) => colorDistance(a, hex) - colorDistance(b, hex),
  );
  return nearest?.[0] ?? '';
}
