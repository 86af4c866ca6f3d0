import type { Language } from '@core/languages';

/** Names the zone, since the reader may be in another. */
export const formatMoment = (moment: Date, language: Language, timeZone: string): string =>
  moment.toLocaleString(language, {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'short',
  });
