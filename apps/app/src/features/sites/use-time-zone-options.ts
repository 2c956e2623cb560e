import { unique } from '@timesheet/core/lists';
import { isTimeZone } from '@timesheet/core/time/zones';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform';
import { fold, type OptionSource } from '../../ui/OptionList';

/** Hermes cannot list the zones, so on a phone any other than the device's is typed in full. */
const LISTED = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];

/** The time zones, for a select. */
export function useTimeZoneOptions(current: string): OptionSource {
  const { device } = usePlatform();
  const [search, setSearch] = useState('');
  const typed = search.trim().replaceAll(' ', '_');
  const found = unique([current, device.timeZone, 'UTC', ...LISTED]).filter((zone) =>
    fold(zone).includes(fold(typed)),
  );
  const zones = found.length === 0 && isTimeZone(typed) ? [typed] : found;
  return {
    options: zones.map((value) => ({ value, label: value.replaceAll('_', ' ') })),
    onSearch: setSearch,
  };
}
