import { i18n } from './i18n';
import { memberStrings } from './memberStrings';
import { reviewStrings } from './reviewStrings';

// Japanese has no plural forms.
const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(zero|one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  );
const keysIn = (language) =>
  [...new Set(keysOf({ ...reviewStrings[language], ...memberStrings[language] }))].sort();

test('English and Japanese have the same keys', () => {
  expect(keysIn('ja')).toEqual(keysIn('en'));
});

test('values are shown as typed', () => {
  expect(i18n.t('exactValue', { label: `<b>R&D's</b> {{label}} $t(back)` })).toBe(
    `<b>R&D's</b> {{label}} $t(back), exact value`,
  );
});

test.each([
  ['鈴木', '鈴木さん'],
  ['鈴木様', '鈴木様'],
  ['Rin さん', 'Rin さん'],
])('in Japanese %s gets one honorific', (name, addressed) => {
  expect(i18n.t('decision:onRecord', { lng: 'ja', name })).toBe(`${addressed}の回答として記録されます。`);
});
