import type { Role } from '@timesheet/core/roles';
import { useNavigationText } from '../../navigation/text';
import { useHasClients } from '../../navigation/use-has-clients';
import type { Option } from '../../ui/OptionList';

const STAFF_ROLES: Role[] = ['employee', 'manager', 'payroll', 'admin'];

/** The roles that apply to this company, most common first. */
export function useRoleOptions(): Option<Role>[] {
  const getRoleName = useNavigationText();
  const roles: Role[] = useHasClients() ? [...STAFF_ROLES, 'client'] : STAFF_ROLES;
  return roles.map((role) => ({ value: role, label: getRoleName(role) }));
}
