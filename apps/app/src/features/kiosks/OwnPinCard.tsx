import { kioskRoutes, PIN_LENGTH } from '@timesheet/core/api/kiosks';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { Card } from '../../ui/Card';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListRow } from '../../ui/ListRow';
import { toast } from '../../ui/toast';
import { useKiosksText } from './admin-text';

function OwnPinDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useKiosksText();
  const form = useSchemaForm(kioskRoutes.choosePin.body, { pin: '' });
  const choose = useApiMutation(kioskRoutes.choosePin, { onSuccess: () => toast(t('pinSaved')) });
  return (
    <FormDialog
      size="small"
      title={t('ownPin')}
      form={form}
      onSubmit={(body) => choose.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="pin"
        label={t('newPin')}
        hint={t('ownPinHint')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={PIN_LENGTH}
      />
    </FormDialog>
  );
}

export function OwnPinCard(): ReactNode {
  const t = useKiosksText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Card flush>
        <ListRow
          icon={Tablet}
          title={t('ownPin')}
          subtitle={t('ownPinHint')}
          onPress={() => setOpen(true)}
        />
      </Card>
      {isOpen && <OwnPinDialog onClose={() => setOpen(false)} />}
    </>
  );
}
