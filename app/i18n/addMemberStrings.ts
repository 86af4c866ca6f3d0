import { languages } from '@core/languages';
import { i18n } from './i18n';
import { memberStrings } from './memberStrings';

for (const language of languages) {
  for (const [namespace, strings] of Object.entries(memberStrings[language])) {
    i18n.addResourceBundle(language, namespace, strings);
  }
}
