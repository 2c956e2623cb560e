import { missionRoutes } from '@timesheet/core/api/missions';
import type { OptionSource } from '../../ui/OptionList';
import { useSearchedOptions } from '../../ui/use-searched-options';

/** The open missions of a site, or of every site, for a select. */
export function useMissionOptions(siteId?: string | null): OptionSource {
  const query = { active: true, siteId: siteId || undefined };
  return useSearchedOptions(missionRoutes.list, query, (mission) => ({
    value: mission.id,
    label: mission.title,
    hint: siteId ? undefined : mission.siteName,
  }));
}
