import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phrasesOf } from './phrases';
import { languageOfText } from './textLanguage';

test.each([
  [
    'en',
    [
      'Two for one',
      'hello there',
      'Sale',
      'Visit Café Milano today',
      'Matcha latte',
      'The area is π r squared',
      '50% off',
    ],
  ],
  ['ja', ['秋限定', 'New メニュー', '東京都渋谷区', 'ｾｰﾙ']],
  ['zh', ['你好世界', '欢迎光临我们的商店']],
  ['es', ['Nuestro menú de otoño ya está aquí']],
  ['fr', ['Bonjour à tous et bienvenue dans notre boutique']],
  ['de', ['Wir freuen uns auf Ihren Besuch und wünschen einen schönen Tag']],
  ['ko', ['안녕하세요']],
  ['ar', ['مرحبا بكم في متجرنا']],
])('is read as %s', (language, texts) => {
  expect(texts.map(languageOfText)).toEqual(texts.map(() => language));
});

test('phrases keep every letter, in order, and none is too long', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'word ', '秋', '。', '. ', ', ', '、', '\n', '7'),
    maxLength: 400,
  });
  const letters = (words) => words.replace(/[^\p{L}\p{N}]/gu, '');
  fc.assert(
    fc.property(text, fc.integer({ min: 5, max: 250 }), (words, longest) => {
      const phrases = phrasesOf(words, longest);
      expect(letters(phrases.join(''))).toBe(letters(words));
      expect(phrases.filter(({ length }) => length > longest)).toEqual([]);
    }),
    { seed: 1 },
  );
});
