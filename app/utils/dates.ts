import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { Language } from '@core/languages';
import { currentLanguage, i18n } from '@i18n/i18n';

const locales: Record<Language, Locale> = { en: enUS, ja };
const locale = () => locales[currentLanguage()];

/** "5 minutes ago". A server clock that runs ahead reads as "just now". */
export function timeAgo(moment: string): string {
  const now = Date.now();
  if (now - Date.parse(moment) < 60_000) return i18n.t('justNow');
  return formatDistanceStrict(moment, now, { addSuffix: true, locale: locale() });
}

export const formatMoment = (moment: string) => format(moment, 'PP p', { locale: locale() });
