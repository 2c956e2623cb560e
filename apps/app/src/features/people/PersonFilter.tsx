import { peopleRoutes } from '@timesheet/core/api/people';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { knownOption } from '../../ui/OptionList';
import { Select } from '../../ui/Select';
import { usePeopleText } from './text';
import { usePersonOptions } from './use-person-options';

interface PersonFilterProps {
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function PersonFilter({ value, onChange }: PersonFilterProps): ReactNode {
  const t = usePeopleText();
  // A `value` from the URL may be beyond the first page of options.
  const selected = useApiQuery(
    peopleRoutes.get,
    { params: { id: value ?? '' } },
    { enabled: Boolean(value) },
  );
  return (
    <Select
      {...usePersonOptions({ staff: true })}
      label={t('person')}
      noneLabel={t('everyone')}
      icon={User}
      known={knownOption(value, selected.data?.name)}
      value={value}
      onChange={(userId) => onChange(userId ?? undefined)}
    />
  );
}
