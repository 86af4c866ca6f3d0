import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { honorifics } from '@core/honorifics';
import { languages, type Language } from '@core/languages';
import { createInstance, type ResourceKey } from 'i18next';
import { packagePath } from './paths';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

function namespacesOf(language: Language): Record<string, ResourceKey> {
  const folders = [packagePath('core/locales', language), packagePath('server/src/locales', language)];
  const files = folders.flatMap((folder) => readdirSync(folder).map((name) => `${folder}/${name}`));
  return Object.fromEntries(
    files.map((file) => [basename(file, '.json'), JSON.parse(readFileSync(file, 'utf8'))]),
  );
}

const i18next = createInstance();
void i18next.init({
  resources: Object.fromEntries(languages.map((language) => [language, namespacesOf(language)])),
  fallbackLng: 'en',
  initAsync: false,
  // The results are plain text; whatever puts them into HTML escapes them there.
  interpolation: { escapeValue: false },
});
for (const [name, format] of Object.entries(honorifics)) i18next.services.formatter?.add(name, format);

/** Keys are `namespace:key`, the namespace being a file's name. */
export const translator =
  (language: Language): Translate =>
  (key, values = {}) =>
    i18next.t(key, {
      lng: language,
      replace: values,
      ...(typeof values.count === 'number' && { count: values.count }),
    });
