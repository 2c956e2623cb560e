import { Password } from '@timesheet/core/api/accounts';
import { NewPerson, type Person } from '@timesheet/core/api/people';
import { siteRoutes } from '@timesheet/core/api/sites';
import { LANGUAGES } from '@timesheet/core/languages';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useApiList } from '../../api/queries';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { useSession } from '../../session/session';
import { FieldRow } from '../../ui/form/Field';
import { MultiSelectField, SelectField } from '../../ui/form/SelectField';
import { NumberField, PasswordField, TextField } from '../../ui/form/TextField';
import type { SchemaForm } from '../../ui/form/use-schema-form';
import { knownOption } from '../../ui/OptionList';
import { EMAIL_INPUT } from '../accounts/input-kinds';
import { useClientOptions } from '../clients/use-client-options';
import { OptionalRate, RateField } from '../rates/RateField';
import { usePeopleText } from './text';
import { useRoleOptions } from './use-role-options';

export const PersonForm = v.object({
  ...NewPerson.entries,
  hourlyCost: OptionalRate,
  currentPassword: v.optional(Password),
});

interface PersonFieldsProps {
  form: SchemaForm<v.InferInput<typeof PersonForm>, v.InferOutput<typeof PersonForm>>;
  person: Partial<Person>;
}

function ClientField({ form, person: { clientId, clientName } }: PersonFieldsProps): ReactNode {
  const t = usePeopleText();
  const clients = useClientOptions();
  return (
    <SelectField
      {...clients}
      control={form.control}
      name="clientId"
      label={t('worksFor')}
      hint={clients.loading || clients.hasAny ? undefined : t('noClientYet')}
      known={knownOption(clientId, clientName)}
      onChange={() => form.setValue('siteIds', null)}
    />
  );
}

function SitesField({ form: { control } }: Pick<PersonFieldsProps, 'form'>): ReactNode {
  const t = usePeopleText();
  const [role, clientId, chosen] = useWatch({ control, name: ['role', 'clientId', 'siteIds'] });
  const sites = useApiList(siteRoutes.list, { query: {} });
  const options = (sites.data ?? [])
    .filter(
      (site) =>
        chosen?.includes(site.id) ||
        (site.active && (role !== 'client' || site.clientId === clientId)),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <MultiSelectField
      control={control}
      name="siteIds"
      label={t('sites')}
      hint={t('sitesHint')}
      placeholder={t('allSites')}
      options={options}
      loading={sites.isPending}
      loadError={sites.error}
    />
  );
}

export function PersonFields({ form, person }: PersonFieldsProps): ReactNode {
  const t = usePeopleText();
  const { control } = form;
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  const changesOwnAddress = useSession().user.id === person.id && email !== person.email;
  const roles = useRoleOptions().map((option) => ({ ...option, hint: t(option.value) }));
  const languages = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  const isNew = !person.id;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoComplete="off"
        autoCapitalize="words"
        autoFocus
      />
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('email')}
        hint={isNew ? t('emailHint') : undefined}
        autoComplete="off"
        nullable
      />
      {changesOwnAddress && (
        <PasswordField control={control} name="currentPassword" label={t('yourPassword')} />
      )}
      <SelectField control={control} name="role" label={t('role')} options={roles} />
      {role === 'client' && <ClientField form={form} person={person} />}
      {(role === 'client' || role === 'manager') && <SitesField form={form} />}
      <FieldRow>
        <TextField
          control={control}
          name="phone"
          label={t('phone')}
          inputMode="tel"
          autoComplete="off"
          nullable
        />
        <SelectField control={control} name="language" label={t('language')} options={languages} />
      </FieldRow>
      {role !== 'client' && (
        <FieldRow>
          {isNew && <RateField control={control} name="hourlyCost" label={t('hourlyCost')} />}
          <NumberField
            control={control}
            name="contractMin"
            label={t('contract')}
            scale={60}
            suffix="h"
          />
          <TextField
            control={control}
            name="payrollNumber"
            label={t('payrollNumber')}
            autoComplete="off"
            nullable
          />
        </FieldRow>
      )}
    </>
  );
}
