import type { Language } from '@timesheet/core/languages';
import { createContext, use } from 'react';
import type { ThemePreference } from '../ui/theme';

export const PREFERENCES_KEY = 'preferences';

/** Kept on the device. */
export interface Preferences {
  theme: ThemePreference;
  /** A choice that the account does not hold yet. For the language in use, see `useLanguage`. */
  language?: Language;
}

export const PreferencesContext = createContext<
  [Preferences, (changes: Partial<Preferences>) => void]
>([{ theme: 'system' }, () => undefined]);

export function usePreferences(): [Preferences, choose: (changes: Partial<Preferences>) => void] {
  return use(PreferencesContext);
}
