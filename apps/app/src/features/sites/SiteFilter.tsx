import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { defineText } from '../../i18n/define-text';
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

export function SiteFilter({ value, onChange }: SiteFilterProps): ReactNode {
  const t = useText();
  return (
    <Select
      {...useSiteOptions({})}
      label={t('site')}
      noneLabel={t('all')}
      icon={MapPin}
      value={value}
      onChange={(siteId) => onChange(siteId ?? undefined)}
    />
  );
}
