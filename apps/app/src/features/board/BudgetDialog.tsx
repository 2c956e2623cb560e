import { boardRoutes, type BoardSite } from '@timesheet/core/api/board';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { FormDialog } from '../../ui/form/FormDialog';
import { MoneyField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useBoardText } from './text';

export function BudgetDialog({
  site,
  onClose,
}: {
  site: BoardSite;
  onClose: () => void;
}): ReactNode {
  const t = useBoardText();
  const { currency } = useSession().company;
  const form = useSchemaForm(boardRoutes.setBudget.body, { weeklyBudget: site.weeklyBudget });
  const save = useApiMutation(boardRoutes.setBudget);
  return (
    <FormDialog
      title={site.name}
      size="small"
      form={form}
      onSubmit={(body) => save.mutateAsync({ params: { id: site.id }, body })}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="weeklyBudget"
        label={t('budget')}
        hint={t('budgetHint')}
        suffix={currency}
        nullable
        autoFocus
      />
    </FormDialog>
  );
}
