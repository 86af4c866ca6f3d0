import { francAll } from 'franc-min';
import { detectAll } from 'tinyld/light';

/** The living scripts other than Latin and those of Japanese, by their ISO 15924 codes. */
const otherScripts = (
  'Arab Armn Beng Cyrl Deva Ethi Geor Grek Gujr Guru Hang Hebr Khmr Knda Laoo Mlym Mong Mymr Orya Sinh ' +
  'Taml Telu Thaa Thai Tibt'
).split(' ');

const lettersOf = (text: string, script: string) =>
  text.match(new RegExp(`\\p{Script=${script}}`, 'gu')) ?? [];

/** The characters of JIS X 0208, which covers everyday Japanese and lacks many that are common in Chinese. */
const japaneseCharacters = new Set(
  new TextDecoder('euc-jp').decode(
    Uint8Array.from(
      { length: 2 * 94 * 94 },
      (_, at) => 0xa1 + (at % 2 ? (at >> 1) % 94 : Math.floor(at / 188)),
    ),
  ),
);

const confidentGuess = 0.1;

/** One detector alone takes about one short English phrase in fourteen for another language. */
function mayBeEnglish(text: string): boolean {
  const englishScore = francAll(text).find(([language]) => language === 'eng')?.[1] ?? 1;
  return englishScore > 0.75 || (text.match(/\p{L}+/gu) ?? []).length < 4;
}

/** The script that a language is usually written in. */
const scriptOf = (language: string): string | undefined => new Intl.Locale(language).maximize().script;

/** The ISO 639 code of the language that a text is best read in; when in doubt, the commonest of its script. */
export function languageOfText(text: string): string {
  const kanji = lettersOf(text, 'Hani');
  if (lettersOf(text, 'Hira').length + lettersOf(text, 'Kana').length > 0) return 'ja';
  if (kanji.length > lettersOf(text, 'Hang').length)
    return kanji.every((one) => japaneseCharacters.has(one)) ? 'ja' : 'zh';

  // A lone π or Ω does not make a text Greek, but a brand name does not make a Greek text English either.
  const latinCount = lettersOf(text, 'Latn').length;
  const script = otherScripts.find((code) => lettersOf(text, code).length > latinCount / 4) ?? 'Latn';
  if (script === 'Latn' && mayBeEnglish(text)) return 'en';
  const usual = new Intl.Locale(`und-${script}`).maximize().language;
  const [guess] = detectAll(text);
  return guess && guess.accuracy >= confidentGuess && scriptOf(guess.lang) === script ? guess.lang : usual;
}

const usesKanji = (language: string) => /^(ja|zh)\b/.test(language);

/** Every voice makes something of Latin letters; other scripts need a voice of their own. */
export function canRead(voiceLanguage: string, textLanguage: string): boolean {
  // A text of kanji alone may be either language, so there the choice of voice decides.
  if (textLanguage === 'zh') return usesKanji(voiceLanguage);
  return [scriptOf(voiceLanguage), 'Latn'].includes(scriptOf(textLanguage));
}
