import type { Role } from '@timesheet/core/roles';
import type { ComponentType, ReactNode } from 'react';
import { onDemand } from '../../navigation/screen';
import { useSession } from '../../session/session';

const OfficeHome = onDemand(async () => (await import('./OfficeHome')).OfficeHome);

const EmployeeHome = onDemand(async () => (await import('../clock/EmployeeHome')).EmployeeHome);

const ClientHome = onDemand(async () => (await import('../approvals/ClientHome')).ClientHome);

const HOMES: Record<Role, ComponentType> = {
  admin: OfficeHome,
  manager: OfficeHome,
  payroll: OfficeHome,
  employee: EmployeeHome,
  client: ClientHome,
};

export function HomeScreen(): ReactNode {
  const Home = HOMES[useSession().user.role];
  return <Home />;
}
