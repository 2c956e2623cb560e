import { LANGUAGES, type Language } from '@timesheet/core/languages';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React renders values as text, so escaping them would show the escapes.
  interpolation: { escapeValue: false },
});

/** Each language under its own name, for whoever cannot read the present one. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

/** The supported language for a tag such as `fr-CA`. */
export function languageOf(tag: string): Language {
  return LANGUAGES.find((language) => tag.startsWith(language)) ?? 'en';
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, () => languageOf(i18n.language));
}
