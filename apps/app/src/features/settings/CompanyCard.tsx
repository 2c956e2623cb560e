import { CompanyChanges, companyRoutes } from '@timesheet/core/api/company';
import { CURRENCIES } from '@timesheet/core/money/currencies';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { Card } from '../../ui/Card';
import { FieldRow } from '../../ui/form/Field';
import { Form } from '../../ui/form/Form';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { capitalised } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes';
import { useTimeZoneOptions } from '../sites/use-time-zone-options';
import { useSettingsText } from './text';

const Basics = v.pick(CompanyChanges, ['name', 'timeZone', 'weekStartsOn', 'currency']);
const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));

export function CompanyCard(): ReactNode {
  const t = useSettingsText();
  const format = useFormat();
  const { name, timeZone, weekStartsOn, currency } = useSession().company;
  const form = useSchemaForm(Basics, { name, timeZone, weekStartsOn, currency });
  const update = useApiMutation(companyRoutes.update, {
    onSuccess(_company, { body }) {
      form.reset(body);
      toast(t('saved'));
    },
  });
  const weekdays = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
    value,
    label: capitalised(format.weekday(value)),
  }));
  const { control } = form;
  useUnsavedChangesGuard(useFormState({ control }).isDirty);
  return (
    <Card title={t('company')}>
      <Form form={form} onSubmit={(body) => update.mutateAsync({ body })}>
        <TextField control={control} name="name" label={t('name')} />
        <SelectField
          {...useTimeZoneOptions(timeZone)}
          control={control}
          name="timeZone"
          label={t('timeZone')}
          hint={t('timeZoneHint')}
        />
        <FieldRow>
          <SelectField
            control={control}
            name="weekStartsOn"
            label={t('weekStartsOn')}
            options={weekdays}
          />
          <SelectField
            control={control}
            name="currency"
            label={t('currency')}
            options={CURRENCY_OPTIONS}
          />
        </FieldRow>
      </Form>
    </Card>
  );
}
