import { hasRole, PLANNERS } from '@timesheet/core/roles';
import type { ReactNode } from 'react';
import { useSession } from '../../session/session';
import { PlannerBoard } from '../board/PlannerBoard';
import { ReadOnlyBoard } from '../board/ReadOnlyBoard';
import { MyScheduleScreen } from './MyScheduleScreen';

export function ScheduleScreen(): ReactNode {
  const { user } = useSession();
  if (hasRole(user, PLANNERS)) return <PlannerBoard />;
  return user.role === 'employee' ? <MyScheduleScreen /> : <ReadOnlyBoard />;
}
