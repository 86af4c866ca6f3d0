import { currentLanguage } from '@i18n/i18n';

const sixDaysMs = 6 * 24 * 60 * 60_000;

// Intl and not date-fns, which the Review page does not load.
const format = (moment: string, options: Intl.DateTimeFormatOptions) =>
  new Date(moment).toLocaleString(currentLanguage(), options);

const day = { weekday: 'short', month: 'short', day: 'numeric' } as const;
const time = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDay = (moment: string): string => format(moment, day);

export const formatDayAndTime = (moment: string): string => format(moment, { ...day, ...time });

export const isOverdue = (dueAt: string): boolean => Date.parse(dueAt) < Date.now();

/** The time today, "Friday" within the coming days, and the date otherwise. */
export function formatDue(dueAt: string): string {
  if (new Date(dueAt).toDateString() === new Date().toDateString()) return format(dueAt, time);
  return !isOverdue(dueAt) && Date.parse(dueAt) - Date.now() < sixDaysMs
    ? format(dueAt, { weekday: 'long' })
    : format(dueAt, { month: 'short', day: 'numeric' });
}
