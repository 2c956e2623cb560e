import { peopleRoutes } from '@timesheet/core/api/people';
import type { Role } from '@timesheet/core/roles';
import type { OptionSource } from '../../ui/OptionList';
import { useSearchedOptions } from '../../ui/use-searched-options';

interface Whom {
  active?: boolean;
  staff?: boolean;
  role?: Role;
}

/** The active staff, for a select. A filter passes `{ staff: true }`, since leavers keep their history. */
export function usePersonOptions(whom: Whom = { active: true, staff: true }): OptionSource {
  return useSearchedOptions(peopleRoutes.list, whom, (person) => ({
    value: person.id,
    label: person.name,
    // Tells two people of one name apart.
    hint: person.payrollNumber ?? undefined,
  }));
}
