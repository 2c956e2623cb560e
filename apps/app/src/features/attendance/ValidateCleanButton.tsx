import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { useDecisionText } from './decision-text';
import { useBulkValidation, type CleanEntries } from './use-bulk-validation';

export function ValidateCleanButton(clean: CleanEntries): ReactNode {
  const t = useDecisionText();
  const format = useFormat();
  const { validateClean, isPending } = useBulkValidation();
  return (
    <Button
      variant="primary"
      icon={CheckCheck}
      label={t('validateClean', { number: format.number(clean.count) })}
      loading={isPending}
      onPress={() => validateClean(clean)}
    />
  );
}
