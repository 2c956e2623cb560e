import { segmentRoutes } from '@timesheet/core/api/segments';
import type { OptionSource } from '../../ui/OptionList';
import { useSearchedOptions } from '../../ui/use-searched-options';

/** The active cost segments, for a select. A filter passes `{}` to get retired ones too. */
export function useSegmentOptions(query: { active?: boolean } = { active: true }): OptionSource {
  return useSearchedOptions(segmentRoutes.list, query, ({ id, name, code }) => ({
    value: id,
    label: name,
    hint: code,
  }));
}
