import { useOutbox } from '../../sync/hooks';
import { confirm } from '../../ui/confirm';
import { useSyncText } from './text';

/** Resolves to whether signing out may go ahead. */
export function useUnsentWarning(): () => Promise<boolean> {
  const t = useSyncText();
  const outbox = useOutbox();
  return async () => {
    const count = outbox.records().filter(({ state }) => state !== 'sent').length;
    const question = { title: t('signOutTitle', { count }), message: t('signOutMessage') };
    return (
      count === 0 || confirm({ ...question, confirmLabel: t('signOut'), cancelLabel: t('stay') })
    );
  };
}
