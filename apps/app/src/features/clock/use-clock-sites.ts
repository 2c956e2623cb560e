import { clockRoutes, SITES_ON_DEVICE } from '@timesheet/core/api/clock';
import { siteRoutes } from '@timesheet/core/api/sites';
import type { SiteName } from '@timesheet/core/clock/local-entry';
import { useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { useOnline } from '../../api/use-api';
import type { OptionSource } from '../../ui/OptionList';

interface ClockSites {
  source: OptionSource;
  find: (id: string | null) => SiteName | undefined;
}

/** The sites kept on the device. Where a company has more, a search reaches the rest online. */
export function useClockSites(): ClockSites {
  const [search, setSearch] = useState('');
  const kept = useApiQuery(clockRoutes.plan).data?.sites ?? [];
  const asksServer = useOnline() && kept.length >= SITES_ON_DEVICE;
  const isSearching = asksServer && search !== '';
  const found = useApiQuery(
    siteRoutes.list,
    { query: { search, active: true } },
    { enabled: isSearching, persist: false },
  );
  const sites = (isSearching ? found.data?.items : undefined) ?? kept;
  return {
    find: (id) => sites.find((site) => site.id === id),
    source: {
      options: sites.map(({ id, name, address }) => ({
        value: id,
        label: name,
        hint: address || undefined,
      })),
      onSearch: asksServer ? setSearch : undefined,
      loading: isSearching && !found.data,
    },
  };
}
