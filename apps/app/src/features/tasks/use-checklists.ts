import { taskRoutes, type Checklist } from '@timesheet/core/api/tasks';
import { withTicks } from '@timesheet/core/missions/ticks';
import { hasRole, STAFF } from '@timesheet/core/roles';
import { useMemo } from 'react';
import { useApiQuery } from '../../api/queries';
import { useSession } from '../../session/session';
import { useLocalTicks } from './use-ticks';

/** The missions of one's own shifts as of the last sync, with this device's ticks. */
export function useChecklists(): Checklist[] {
  const enabled = hasRole(useSession().user, STAFF);
  const { data } = useApiQuery(taskRoutes.checklists, undefined, { enabled });
  const ticks = useLocalTicks();
  return useMemo(
    () =>
      (data?.items ?? []).map((list) => ({
        ...list,
        tasks: withTicks(list.tasks, list.shiftId, ticks),
      })),
    [data, ticks],
  );
}
