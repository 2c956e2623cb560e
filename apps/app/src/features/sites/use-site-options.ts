import { siteRoutes } from '@timesheet/core/api/sites';
import type { OptionSource } from '../../ui/OptionList';
import { useSearchedOptions } from '../../ui/use-searched-options';

/** The active sites, for a select. A filter passes `{}`, since closed sites keep their history. */
export function useSiteOptions(query: { active?: boolean } = { active: true }): OptionSource {
  return useSearchedOptions(siteRoutes.list, query, (site) => ({
    value: site.id,
    label: site.name,
    hint: site.clientName ?? undefined,
  }));
}
