import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ContextType,
  type ReactNode,
} from 'react';
import { createFormat } from '@timesheet/core/format';
import { FormatContext } from '../i18n/format';
import { languageOf, setLanguage } from '../i18n/language';
import { usePlatform } from '../platform/platform';
import { remember } from '../platform/remember';
import { useSessionState } from '../session/session';
import { ThemeProvider } from '../ui/ThemeProvider';
import { PREFERENCES_KEY, PreferencesContext, type Preferences } from './preferences';

interface Props {
  saved: Preferences | null;
  children: ReactNode;
}

/** Settles the theme, the language and the way figures are written. */
export function PreferencesProvider({ saved, children }: Props): ReactNode {
  const { device, store } = usePlatform();
  const { session } = useSessionState();
  const [preferences, setPreferences] = useState<Preferences>({ theme: 'system', ...saved });
  const choose = useCallback(
    (changes: Partial<Preferences>) => setPreferences((old) => ({ ...old, ...changes })),
    [],
  );
  useEffect(() => void remember(store.kv, PREFERENCES_KEY, preferences), [preferences, store]);

  const language = preferences.language ?? session?.user.language ?? languageOf(device.languageTag);
  useLayoutEffect(() => setLanguage(language), [language]);

  const { currency = 'EUR', timeZone = device.timeZone } = session?.company ?? {};
  const format = useMemo(
    () => createFormat(language, { currency, timeZone }, device.timeZone),
    [currency, device, language, timeZone],
  );
  const control = useMemo<ContextType<typeof PreferencesContext>>(
    () => [preferences, choose],
    [choose, preferences],
  );

  return (
    <PreferencesContext value={control}>
      <FormatContext value={format}>
        <ThemeProvider preference={preferences.theme}>{children}</ThemeProvider>
      </FormatContext>
    </PreferencesContext>
  );
}
