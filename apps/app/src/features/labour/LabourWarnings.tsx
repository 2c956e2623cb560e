import type { LabourWarning } from '@timesheet/core/labour/warning';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { useWarningText } from './warning-text';

interface LabourWarningsProps {
  warnings: readonly LabourWarning[] | undefined;
  /** Chips for a row, in place of sentences for a panel. */
  compact?: boolean;
}

/** Working-time limits that a shift or an entry breaks. The parent lays them out. */
export function LabourWarnings({ warnings = [], compact }: LabourWarningsProps): ReactNode {
  const describe = useWarningText();
  return warnings.map((warning) => {
    const { label, sentence } = describe(warning);
    const key = `${warning.workId} ${warning.code} ${warning.date}`;
    return compact ? (
      <Chip key={key} tone="warning" icon={Scale} label={label} />
    ) : (
      <Banner key={key} tone="warning" icon={Scale} title={label} message={sentence} />
    );
  });
}
