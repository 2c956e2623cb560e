import {
  securityRoutes,
  type RecoveryCodes,
  type TwoStepSecret,
} from '@timesheet/core/api/security';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ButtonRow } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { FullProofDialog, PasswordProofDialog } from './ProofDialog';
import { useSecurityText } from './text';
import { RecoveryCodesDialog, ScanDialog } from './TwoStepDialogs';

type Action = 'setUp' | 'renewCodes' | 'turnOff';

export function TwoStepCard(): ReactNode {
  const t = useSecurityText();
  const { twoStepEnabled, mustSetUpTwoStep } = useSession().user;
  const [action, setAction] = useState<Action>();
  const [secret, setSecret] = useState<TwoStepSecret>();
  const [codes, setCodes] = useState<RecoveryCodes>();
  const start = useApiMutation(securityRoutes.startTwoStep);
  const enable = useApiMutation(securityRoutes.enableTwoStep);
  const renew = useApiMutation(securityRoutes.renewRecoveryCodes);
  const disable = useApiMutation(securityRoutes.disableTwoStep);

  /** One after the other: the proof, the code to scan, the recovery codes. */
  function currentDialog(): ReactNode {
    if (action) {
      const dialog = { title: t('twoStep'), onClose: () => setAction(undefined) };
      return action === 'setUp' ? (
        <PasswordProofDialog
          {...dialog}
          submitLabel={t('continue')}
          onSubmit={(body) => start.mutateAsync({ body }).then(setSecret)}
        />
      ) : (
        <FullProofDialog
          {...dialog}
          submitLabel={t(action)}
          onSubmit={(body) =>
            action === 'turnOff'
              ? disable.mutateAsync({ body })
              : renew.mutateAsync({ body }).then(setCodes)
          }
        />
      );
    }
    if (secret) {
      return (
        <ScanDialog
          {...secret}
          onSubmit={(body) => enable.mutateAsync({ body }).then(setCodes)}
          onClose={() => setSecret(undefined)}
        />
      );
    }
    return codes && <RecoveryCodesDialog {...codes} onClose={() => setCodes(undefined)} />;
  }

  const actions: Action[] = twoStepEnabled ? ['renewCodes', 'turnOff'] : ['setUp'];
  return (
    <Card
      title={t('twoStep')}
      action={
        <Chip
          tone={twoStepEnabled ? 'success' : 'neutral'}
          label={t(twoStepEnabled ? 'on' : 'off')}
        />
      }
    >
      <Text tone="secondary">{t('twoStepHint')}</Text>
      <ButtonRow>
        {actions.map((each) => (
          <Button
            key={each}
            variant={mustSetUpTwoStep ? 'primary' : 'secondary'}
            label={t(each)}
            onPress={() => setAction(each)}
          />
        ))}
      </ButtonRow>
      {currentDialog()}
    </Card>
  );
}
