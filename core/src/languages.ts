export const languages = ['en', 'ja'] as const;
export type Language = (typeof languages)[number];

/** Reads a locale or an Accept-Language header; its first entry decides. */
export const languageOf = (locale: string | null | undefined): Language =>
  locale?.toLowerCase().startsWith('ja') ? 'ja' : 'en';
