import { clientRoutes, NewClient, type Client } from '@timesheet/core/api/clients';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { SwitchField } from '../../ui/form/ChoiceFields';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { OptionalRate, RateField } from '../rates/RateField';
import { useClientsText } from './text';

const ClientForm = v.object({ ...NewClient.entries, billRate: OptionalRate, active: v.boolean() });

export function ClientDialog({
  client,
  onClose,
}: {
  client?: Client;
  onClose: () => void;
}): ReactNode {
  const t = useClientsText();
  const create = useApiMutation(clientRoutes.create);
  const update = useApiMutation(clientRoutes.update);
  const form = useSchemaForm(ClientForm, {
    name: client?.name ?? '',
    active: client?.active ?? true,
  });
  const { control } = form;
  return (
    <FormDialog
      size="small"
      title={t(client ? 'editTitle' : 'add')}
      form={form}
      onSubmit={(body) =>
        client
          ? update.mutateAsync({ params: { id: client.id }, body })
          : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('name')} autoComplete="off" autoFocus />
      {client ? (
        <SwitchField control={control} name="active" label={t('active')} hint={t('activeHint')} />
      ) : (
        <RateField
          control={control}
          name="billRate"
          label={t('billRate')}
          hint={t('billRateHint')}
        />
      )}
    </FormDialog>
  );
}
