import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { Select } from '../../ui/Select';
import { useClientsText } from './text';
import { useClientOptions } from './use-client-options';

interface ClientFilterProps {
  value: string | undefined;
  onChange: (clientId: string | undefined) => void;
}

export function ClientFilter({ value, onChange }: ClientFilterProps): ReactNode {
  const t = useClientsText();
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
