import { CORRECTABLE, payPeriodRoutes, type PayPeriod } from '@timesheet/core/api/pay-periods';
import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { inPayOrder, overtimeCategoriesOf } from '@timesheet/core/labour/categories';
import { categoryLabel } from '@timesheet/core/labour/words';
import type { PaySummary } from '@timesheet/core/payroll/pay-sheet';
import { addDays } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { SegmentedField } from '../../ui/form/ChoiceFields';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { NumberField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import type { Option } from '../../ui/OptionList';
import { usePersonOptions } from '../people/use-person-options';
import { usePayrollText } from './text';

// A phone's number pad has no minus sign.
const DIRECTIONS = ['add', 'takeOff'] as const;
const Adjustment = v.object({
  ...payPeriodRoutes.addCorrection.body.entries,
  direction: v.picklist(DIRECTIONS),
});

/** The categories of the rules that govern this person. */
function useCategoryOptions(userId: string): Option[] {
  const language = useLanguage();
  const { company } = useSession();
  const own = useApiQuery(
    ruleSetRoutes.ofPerson,
    { params: { id: userId } },
    { enabled: userId !== '' },
  ).data;
  const rules = useApiQuery(ruleSetRoutes.get, { params: { name: own?.rules ?? company.rules } })
    .data?.rules;
  return inPayOrder([...CORRECTABLE, ...(rules ? overtimeCategoriesOf(rules) : [])])
    .filter((category) => category !== 'mealPremium' || rules?.meals)
    .map((value) => ({ value, label: categoryLabel(value, language) }));
}

interface AdjustmentDialogProps {
  period: PayPeriod;
  person?: PaySummary;
  onClose: () => void;
}

export function AdjustmentDialog({ period, person, onClose }: AdjustmentDialogProps): ReactNode {
  const t = usePayrollText();
  const add = useApiMutation(payPeriodRoutes.addCorrection);
  const form = useSchemaForm(Adjustment, {
    userId: person?.userId ?? '',
    date: addDays(period.start, -1),
    category: 'regular',
    direction: 'add',
    minutes: 60,
    reason: '',
  });
  const { control } = form;
  const categories = useCategoryOptions(useWatch({ control, name: 'userId' }));

  return (
    <FormDialog
      title={t('adjust')}
      subtitle={t('adjustHint')}
      form={form}
      onClose={onClose}
      onSubmit={({ direction, minutes, ...body }) =>
        add.mutateAsync({
          params: { id: period.id },
          body: { ...body, minutes: direction === 'add' ? minutes : -Math.abs(minutes) },
        })
      }
    >
      <SelectField
        {...usePersonOptions({ staff: true })}
        known={person && [{ value: person.userId, label: person.name }]}
        control={control}
        name="userId"
        label={t('person')}
      />
      <DateField
        control={control}
        name="date"
        max={period.end}
        label={t('adjustDate')}
        hint={t('adjustDateHint')}
      />
      <SegmentedField
        control={control}
        name="direction"
        label={t('direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(value) }))}
      />
      <FieldRow>
        <NumberField control={control} name="minutes" scale={60} label={t('hours')} suffix="h" />
        <SelectField control={control} name="category" label={t('category')} options={categories} />
      </FieldRow>
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
      />
    </FormDialog>
  );
}
