// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import App from './initialization/App';

registerRootComponent(App);
