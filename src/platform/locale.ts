export type DateOrder = 'DMY' | 'MDY';

export interface DeviceLocale {
  /** A BCP 47 tag such as "en-GB". */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code. */
  country: string | null;
  /** An ISO 4217 code. */
  currency: string | null;
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: number;
}

/** Returns whether the locale writes the day or the month first in a numeric date. */
export function getDateOrder({languageTag}: DeviceLocale): DateOrder {
  const text = new Intl.DateTimeFormat(languageTag, {timeZone: 'UTC'}).format(
    Date.UTC(2000, 10, 23),
  );
  return text.indexOf('11') < text.indexOf('23') ? 'MDY' : 'DMY';
}
