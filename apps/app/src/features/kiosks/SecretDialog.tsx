import type { PairingCode } from '@timesheet/core/api/kiosks';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { usePublicUrl } from '../../session/use-public-url';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useKiosksText } from './admin-text';

interface SecretDialogProps {
  title: string;
  steps: string;
  secret: string;
  onClose: () => void;
}

/** Shows a code or a PIN, the one time that it can be read. */
export function SecretDialog({ title, steps, secret, onClose }: SecretDialogProps): ReactNode {
  const done = <Button variant="primary" label={useKiosksText()('done')} onPress={onClose} />;
  return (
    <Dialog size="small" title={title} onClose={onClose} footer={done}>
      <Text tone="secondary">{steps}</Text>
      <Text selectable tabular weight="700" align="center" style={useStyles().secret}>
        {secret}
      </Text>
    </Dialog>
  );
}

export function PairingCodeDialog({
  issued,
  onClose,
}: {
  issued: PairingCode;
  onClose: () => void;
}): ReactNode {
  const t = useKiosksText();
  const address = `${usePublicUrl()}/app/kiosk`;
  const steps = t('codeSteps', { address, time: useFormat().time(issued.expiresAt) });
  return (
    <SecretDialog title={t('codeTitle')} steps={steps} secret={issued.code} onClose={onClose} />
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  secret: {
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: 1.5,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.surface.sunken,
  },
}));
