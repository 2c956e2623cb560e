import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Select } from '../../ui/Select';
import { usePersonOptions } from './use-person-options';

interface PersonPickerProps {
  label: string;
  onPick: (person: { id: string; name: string }) => void;
}

/** A button that searches the staff, for doing something to the one who is picked. */
export function PersonPicker({ label, onPick }: PersonPickerProps): ReactNode {
  const source = usePersonOptions();
  const pick = (id: string | null): void => {
    const option = source.options.find(({ value }) => value === id);
    if (option) onPick({ id: option.value, name: option.label });
  };
  return (
    <Select
      {...source}
      icon={UserPlus}
      label={label}
      placeholder={label}
      value={null}
      onChange={pick}
    />
  );
}
