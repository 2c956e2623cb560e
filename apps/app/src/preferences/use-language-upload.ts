import { accountRoutes } from '@timesheet/core/api/accounts';
import { useEffect } from 'react';
import { useApiMutation } from '../api/mutations';
import { useOnline } from '../api/use-api';
import { useSession } from '../session/session';
import { usePreferences } from './preferences';

/** Saves a language chosen offline or before signing in to the account, which mails follow. */
export function useLanguageUpload(): void {
  const [{ language }, choose] = usePreferences();
  const saved = useSession().user.language;
  const online = useOnline();
  const { mutate } = useApiMutation(accountRoutes.updateProfile);

  useEffect(() => {
    if (language === saved) choose({ language: undefined });
    else if (language && online) mutate({ body: { language } });
  }, [choose, language, mutate, online, saved]);
}
