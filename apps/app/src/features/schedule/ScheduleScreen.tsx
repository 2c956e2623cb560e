import { hasRole, PLANNERS } from '@timesheet/core/roles';
import type { ReactNode } from 'react';
import { onDemand } from '../../navigation/screen';
import { useSession } from '../../session/session';

const Planner = onDemand(async () => (await import('../board/PlannerBoard')).PlannerBoard);
const Reader = onDemand(async () => (await import('../board/ReadOnlyBoard')).ReadOnlyBoard);
const Own = onDemand(async () => (await import('./MyScheduleScreen')).MyScheduleScreen);

export function ScheduleScreen(): ReactNode {
  const { user } = useSession();
  if (hasRole(user, PLANNERS)) return <Planner />;
  return user.role === 'employee' ? <Own /> : <Reader />;
}
