import { entryRoutes } from '@timesheet/core/api/entries';
import { hasRole, VALIDATORS } from '@timesheet/core/roles';
import { useApiQuery } from '../../api/queries';
import { useSession } from '../../session/session';
import { tally } from './tally';

/** How many entries await the user's decision. */
export function useWaitingCount(): number {
  const enabled = hasRole(useSession().user, VALIDATORS);
  const summary = useApiQuery(entryRoutes.summary, { query: { status: 'unsettled' } }, { enabled });
  return enabled ? tally(summary.data, { status: 'submitted' }).count : 0;
}
