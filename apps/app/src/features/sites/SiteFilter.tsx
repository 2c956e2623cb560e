import { siteRoutes } from '@timesheet/core/api/sites';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { defineText } from '../../i18n/define-text';
import { knownOption } from '../../ui/OptionList';
import { Select } from '../../ui/Select';
import { useSiteOptions } from './use-site-options';

const useText = defineText('site-filter', {
  en: { site: 'Site', all: 'All sites' },
  fr: { site: 'Site', all: 'Tous les sites' },
});

interface SiteFilterProps {
  value: string | null | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Renders nothing for a user who has only one site. */
export function SiteFilter({ value, onChange }: SiteFilterProps): ReactNode {
  const t = useText();
  const sites = useSiteOptions({});
  // A `value` from the URL may be beyond the first page of options.
  const isUnlisted =
    Boolean(value) && !sites.loading && !sites.options.some((site) => site.value === value);
  const selected = useApiQuery(
    siteRoutes.get,
    { params: { id: value ?? '' } },
    { enabled: isUnlisted },
  );
  if (!value && !sites.hasMultiple) return null;
  return (
    <Select
      {...sites}
      label={t('site')}
      noneLabel={t('all')}
      icon={MapPin}
      known={knownOption(value, selected.data?.name)}
      value={value}
      onChange={(siteId) => onChange(siteId ?? undefined)}
    />
  );
}
