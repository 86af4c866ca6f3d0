import type { Lettering } from './textLook';

/** Each face is one file of an npm package. The app lists the same files as assets. */
export const faceFiles = {
  inter: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  playfair: '@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf',
  anton: '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf',
  nunito: '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  caveat: '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf',
  notoJapanese: '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
  zenMincho: '@expo-google-fonts/zen-old-mincho/700Bold/ZenOldMincho_700Bold.ttf',
  delaGothic: '@expo-google-fonts/dela-gothic-one/400Regular/DelaGothicOne_400Regular.ttf',
  zenMaru: '@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf',
  yusei: '@expo-google-fonts/yusei-magic/400Regular/YuseiMagic_400Regular.ttf',
  notoChinese: '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  notoKorean: '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
  notoArabic: '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf',
  notoHebrew: '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf',
  notoThai: '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf',
  notoDevanagari: '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
  notoSymbols: '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
  notoMath: '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf',
  emoji: 'twemoji-colr-font/twemoji.woff2',
} as const;
export type FaceId = keyof typeof faceFiles;

/** `ems` are the average widths of letters in English text, for estimates made without the files. */
export const families = {
  sans: { latin: 'inter', japanese: 'notoJapanese', ems: { thin: 0.29, small: 0.58, capital: 0.71 } },
  serif: { latin: 'playfair', japanese: 'zenMincho', ems: { thin: 0.28, small: 0.54, capital: 0.7 } },
  display: { latin: 'anton', japanese: 'delaGothic', ems: { thin: 0.24, small: 0.48, capital: 0.48 } },
  rounded: { latin: 'nunito', japanese: 'zenMaru', ems: { thin: 0.28, small: 0.56, capital: 0.71 } },
  handwriting: { latin: 'caveat', japanese: 'yusei', ems: { thin: 0.26, small: 0.51, capital: 0.68 } },
} as const satisfies Record<Lettering['font'], { latin: FaceId; japanese: FaceId; ems: object }>;

/** Caveat is drawn small for its em; this keeps a title's size when its font changes. */
export const faceZoom = (face: FaceId): number => (face === 'caveat' ? 1.3 : 1);

const scriptFaces: [RegExp, FaceId][] = [
  [/[\u0600-\u06ff\u0750-\u077f\u0870-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/, 'notoArabic'],
  [/[\u0590-\u05ff\ufb1d-\ufb4f]/, 'notoHebrew'],
  [/[\u0e00-\u0e7f]/, 'notoThai'],
  [/[\u0900-\u097f]/, 'notoDevanagari'],
  [/[\u1100-\u11ff\u3130-\u318f\uac00-\ud7ff]/, 'notoKorean'],
  // What people paste from "fancy font" sites.
  [/[\u{1d400}-\u{1d7ff}]/u, 'notoMath'],
];
const eastAsian = /[\u2e80-\u9fff\uf900-\ufaff\ufe10-\ufe6f\uff00-\uffef\u{20000}-\u{3ffff}]/u;
const symbol = /[\u2000-\u2bff\u{1f100}-\u{1f2ff}]/u;
const pictograph = /\p{Extended_Pictographic}/u;

const isEmoji = (grapheme: string): boolean =>
  /\p{Emoji_Presentation}|\p{Emoji}\ufe0f|\u20e3/u.test(grapheme) && !grapheme.includes('\ufe0e');

export const isFullWidth = (grapheme: string): boolean =>
  eastAsian.test(grapheme) || /[\uac00-\ud7ff]/.test(grapheme) || isEmoji(grapheme);

/** The faces worth trying for one character, best first. A large file is named only if it can help. */
export function facesToTry(grapheme: string, font: Lettering['font']): FaceId[] {
  const { latin, japanese } = families[font];
  if (isEmoji(grapheme)) return ['emoji', latin];
  const ofScript = scriptFaces.find(([script]) => script.test(grapheme));
  if (ofScript) return [ofScript[1]];
  if (eastAsian.test(grapheme)) return [japanese, 'notoJapanese', 'notoChinese'];
  const faces: FaceId[] = [latin, 'inter'];
  if (symbol.test(grapheme)) faces.push(japanese, 'notoJapanese');
  if (pictograph.test(grapheme)) faces.push('emoji');
  if (symbol.test(grapheme)) faces.push('notoSymbols', 'notoMath');
  return faces;
}
