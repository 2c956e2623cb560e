import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { defineText } from '../../i18n/define-text';
import { Select } from '../../ui/Select';
import { useClientOptions } from './use-client-options';

const useText = defineText('client-filter', {
  en: { client: 'Client', all: 'All clients' },
  fr: { client: 'Client', all: 'Tous les clients' },
});

interface ClientFilterProps {
  value: string | undefined;
  onChange: (clientId: string | undefined) => void;
}

export function ClientFilter({ value, onChange }: ClientFilterProps): ReactNode {
  const t = useText();
  const choose = (clientId: string | null): void => onChange(clientId ?? undefined);
  return (
    <Select
      {...useClientOptions({})}
      icon={Building}
      label={t('client')}
      noneLabel={t('all')}
      value={value}
      onChange={choose}
    />
  );
}
