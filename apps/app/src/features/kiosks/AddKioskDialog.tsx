import { kioskRoutes, type PairingCode } from '@timesheet/core/api/kiosks';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useSiteOptions } from '../sites/use-site-options';
import { useKiosksText } from './admin-text';

interface AddKioskDialogProps {
  onCode: (issued: PairingCode) => void;
  onClose: () => void;
}

export function AddKioskDialog({ onCode, onClose }: AddKioskDialogProps): ReactNode {
  const t = useKiosksText();
  const form = useSchemaForm(kioskRoutes.create.body, { siteId: '', name: '' });
  const create = useApiMutation(kioskRoutes.create, { onSuccess: onCode });
  return (
    <FormDialog
      title={t('add')}
      form={form}
      onSubmit={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <SelectField {...useSiteOptions()} control={form.control} name="siteId" label={t('site')} />
      <TextField control={form.control} name="name" label={t('name')} hint={t('nameHint')} />
    </FormDialog>
  );
}
