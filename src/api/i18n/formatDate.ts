import type { Language } from './catalog';

const dateFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** `Jan 8, 2027` or `8 ene 2027`, in the device's time zone. */
export function formatDate(isoTimestamp: string, language: Language): string {
  const date = new Date(isoTimestamp);
  // ISO 8601 has forms that Date does not parse, such as an offset of +01.
  if (Number.isNaN(date.getTime())) return isoTimestamp;
  dateFormats[language] ??= new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return dateFormats[language].format(date);
}
