import type { FaceId } from '@core/text/faces';

/** The files of `faceFiles` again, since Metro ships only assets that a literal `require` names. */
export const faceAssets: Record<FaceId, number> = {
  inter: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  playfair: require('@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
  anton: require('@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf'),
  nunito: require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  caveat: require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
  notoJapanese: require('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
  zenMincho: require('@expo-google-fonts/zen-old-mincho/700Bold/ZenOldMincho_700Bold.ttf'),
  delaGothic: require('@expo-google-fonts/dela-gothic-one/400Regular/DelaGothicOne_400Regular.ttf'),
  zenMaru: require('@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf'),
  yusei: require('@expo-google-fonts/yusei-magic/400Regular/YuseiMagic_400Regular.ttf'),
  notoChinese: require('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
  notoKorean: require('@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf'),
  notoArabic: require('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'),
  notoHebrew: require('@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf'),
  notoThai: require('@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf'),
  notoDevanagari: require('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf'),
  notoSymbols: require('@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf'),
  notoMath: require('@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf'),
  emoji: require('twemoji-colr-font/twemoji.woff2'),
};
