import { clientRoutes } from '@timesheet/core/api/clients';
import { hasRole, OFFICE } from '@timesheet/core/roles';
import { useApiQuery } from '../api/queries';
import { useSession } from '../session/session';

/** True for an agency, and for any other company once it has added a client. */
export function useHasClients(): boolean {
  const { user, company } = useSession();
  const isAgency = company.mode === 'agency';
  const firstPage = useApiQuery(
    clientRoutes.list,
    { query: { limit: 1 } },
    { enabled: !isAgency && hasRole(user, OFFICE) && !user.mustSetUpTwoStep },
  );
  return isAgency || Boolean(firstPage.data?.items.length);
}
