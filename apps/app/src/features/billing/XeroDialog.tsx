import { MAX_XERO_INVOICES, statementRoutes, XeroOptions } from '@timesheet/core/api/statements';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { usePlatform } from '../../platform/platform';
import { recall, remember } from '../../platform/remember';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { SegmentedField } from '../../ui/form/ChoiceFields';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { NumberField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useTheme } from '../../ui/theme';
import { useBillingText } from './text';

const DATE_ORDERS = [
  { value: 'dmy', label: '31/01/2027' },
  { value: 'mdy', label: '01/31/2027' },
];

interface XeroDialogProps extends Pick<XeroOptions, 'firstNumber' | 'lastNumber'> {
  onClose: () => void;
}

export function XeroDialog({ firstNumber, lastNumber, onClose }: XeroDialogProps): ReactNode {
  const t = useBillingText();
  const { files, store } = usePlatform();
  const key = `xero:${useSession().company.id}`;
  const fetchFile = useApiMutation(statementRoutes.xero);
  const form = useSchemaForm(XeroOptions, {
    firstNumber,
    lastNumber,
    accountCode: '200',
    taxType: '',
    dueDays: 30,
    dateOrder: 'dmy',
  });
  const { control, reset } = form;

  // The books' settings rarely change, so the last ones used on this device come back.
  useEffect(() => {
    void recall<XeroOptions>(store.kv, key).then(
      (last) => last && reset({ ...last, firstNumber, lastNumber }),
    );
  }, [firstNumber, key, lastNumber, reset, store]);

  async function download(query: XeroOptions): Promise<void> {
    await files.save(await fetchFile.mutateAsync({ query }));
    await remember(store.kv, key, query);
  }

  return (
    <FormDialog
      title={t('xero')}
      form={form}
      submitLabel={t('download')}
      onSubmit={download}
      onClose={onClose}
    >
      <FieldRow>
        <NumberField control={control} name="firstNumber" label={t('firstNumber')} />
        <NumberField control={control} name="lastNumber" label={t('lastNumber')} />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="accountCode" label={t('accountCode')} />
        <NumberField control={control} name="dueDays" label={t('dueDays')} suffix={t('days')} />
      </FieldRow>
      <TextField control={control} name="taxType" label={t('taxType')} hint={t('taxTypeHint')} />
      <SegmentedField
        control={control}
        name="dateOrder"
        label={t('dateOrder')}
        options={DATE_ORDERS}
      />
    </FormDialog>
  );
}

/** Offers the statements of the last day on which any were issued. */
export function XeroButton(): ReactNode {
  const t = useBillingText();
  const { isPhone } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const statements =
    useApiPages(statementRoutes.list, { query: { limit: MAX_XERO_INVOICES } }, { persist: false })
      .data ?? [];
  const [last] = statements;
  const first = statements.findLast(({ issuedOn }) => issuedOn === last?.issuedOn);
  if (!first || !last) return null;
  return (
    <>
      <Button icon={Download} iconOnly={isPhone} label={t('xero')} onPress={() => setOpen(true)} />
      {isOpen && (
        <XeroDialog
          firstNumber={first.number}
          lastNumber={last.number}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
