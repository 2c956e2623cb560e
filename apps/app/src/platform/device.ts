import { getCalendars, getLocales } from 'expo-localization';

export interface Device {
  languageTag: string;
  timeZone: string;
  /** Browsers do not tell. */
  currency: string | null;
}

export function readDevice(): Device {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return { languageTag, timeZone: timeZone ?? 'UTC', currency: currencyCode };
}
