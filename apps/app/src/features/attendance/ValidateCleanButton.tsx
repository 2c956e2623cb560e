import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { useDecisionText } from './decision-text';
import { useValidateClean, type CleanEntries } from './use-validate-clean';

export function ValidateCleanButton(clean: CleanEntries): ReactNode {
  const t = useDecisionText();
  const format = useFormat();
  const { validate, isPending } = useValidateClean();
  return (
    <Button
      variant="primary"
      icon={CheckCheck}
      label={t('validateClean', { number: format.number(clean.count) })}
      loading={isPending}
      onPress={() => validate(clean)}
    />
  );
}
