import type { Role } from '@timesheet/core/roles';
import type { ComponentType, ReactNode } from 'react';
import { deferred } from '../../navigation/deferred';
import { useSession } from '../../session/session';
import { EmployeeHome } from '../clock/EmployeeHome';

const OfficeHome = deferred('OfficeHome');

const HOMES: Record<Role, ComponentType> = {
  admin: OfficeHome,
  manager: OfficeHome,
  payroll: OfficeHome,
  employee: EmployeeHome,
  client: deferred('ClientHome'),
};

export function HomeScreen(): ReactNode {
  const Home = HOMES[useSession().user.role];
  return <Home />;
}
