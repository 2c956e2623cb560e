import {
  securityRoutes,
  type RecoveryCodes,
  type TwoStepSecret,
} from '@timesheet/core/api/security';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/Button';
import { Copyable } from '../../ui/Copyable';
import { Dialog } from '../../ui/Dialog';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { SecondFactorField } from '../accounts/SecretFields';
import { useSecurityText } from './text';

interface ScanDialogProps extends TwoStepSecret {
  onSubmit: (proof: { secondFactor: string }) => Promise<unknown>;
  onClose: () => void;
}

export function ScanDialog({ secret, uri, ...dialog }: ScanDialogProps): ReactNode {
  const t = useSecurityText();
  const form = useSchemaForm(securityRoutes.enableTwoStep.body, { secondFactor: '' });
  return (
    <FormDialog title={t('twoStep')} form={form} submitLabel={t('turnOn')} {...dialog}>
      <Text tone="secondary">{t('scan')}</Text>
      <QrCode value={uri} label={t('qr')} />
      <Copyable label={t('key')} value={secret} />
      <SecondFactorField
        control={form.control}
        name="secondFactor"
        hint={t('sixDigits')}
        autoFocus={!useTheme().isPhone}
      />
    </FormDialog>
  );
}

export function RecoveryCodesDialog({
  recoveryCodes,
  onClose,
}: RecoveryCodes & { onClose: () => void }): ReactNode {
  const t = useSecurityText();
  const { files } = usePlatform();
  const lines = recoveryCodes.join('\n');
  const file = {
    name: 'timesheet-recovery-codes.txt',
    type: 'text/plain',
    bytes: new TextEncoder().encode(lines),
  };
  const footer = (
    <>
      <Button
        icon={Download}
        label={t('download')}
        onPress={() => void files.save(file).catch(toastError)}
      />
      <Button variant="primary" label={t('codesKept')} onPress={onClose} />
    </>
  );
  return (
    <Dialog size="small" title={t('codes')} footer={footer} onClose={onClose}>
      <Text tone="secondary">{t('codesHint')}</Text>
      <Copyable label={t('codes')} value={lines} />
    </Dialog>
  );
}
