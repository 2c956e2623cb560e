import { clientRoutes } from '@timesheet/core/api/clients';
import type { OptionSource } from '../../ui/OptionList';
import { useSearchedOptions } from '../../ui/use-searched-options';

/** The active clients, for a select. A filter passes `{}` to get former clients too. */
export function useClientOptions(query: { active?: boolean } = { active: true }): OptionSource {
  return useSearchedOptions(clientRoutes.list, query, ({ id, name }) => ({
    value: id,
    label: name,
  }));
}
