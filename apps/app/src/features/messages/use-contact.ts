import { messageRoutes, type Contact } from '@timesheet/core/api/messages';
import { useApiPages, useApiQuery } from '../../api/queries';

/** Falls back on the directory as last seen, so that a colleague can be called with no data signal. */
export function useContact(id: string | undefined, enabled = true): Contact | undefined {
  const { data } = useApiQuery(
    messageRoutes.contact,
    { params: { id: id ?? '' } },
    { enabled: enabled && !!id },
  );
  const directory = useApiPages(messageRoutes.contacts, { query: { search: '' } });
  return data ?? directory.data?.find((contact) => contact.id === id);
}
