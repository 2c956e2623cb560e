import { kioskRoutes } from '@timesheet/core/api/kiosks';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useErrorText } from '../../i18n/error-text';
import { useGo } from '../../navigation/hooks';
import { useSessionActions, useSessionState } from '../../session/session';
import { useUnsentRecords } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/form/Form';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/Layout';
import { Doorway } from '../accounts/Doorway';
import { SyncBadge } from '../sync/SyncBadge';
import { useKioskText } from './text';
import { usePairing, type Pairing } from './use-pairing';

export function PairForm({
  notice,
  blocked,
}: {
  notice?: ReactNode;
  blocked?: boolean;
}): ReactNode {
  const t = useKioskText();
  const go = useGo();
  const { session } = useSessionState();
  const { signOut } = useSessionActions();
  const { keep } = usePairing();
  const pair = useApiMutation(kioskRoutes.pair);
  const form = useSchemaForm(kioskRoutes.pair.body, { code: '' });

  async function submit(body: { code: string }): Promise<void> {
    await keep(await pair.mutateAsync({ body }));
    if (session) await signOut();
  }

  return (
    <Doorway
      title={t('setUp')}
      hint={t('pairHint')}
      links={<Button variant="link" label={t('cancel')} onPress={() => go('home')} />}
    >
      {notice}
      {session && <Banner message={t('signsOut')} />}
      {blocked ? (
        <Banner message={t('sendFirst')} />
      ) : (
        <Form wide form={form} onSubmit={submit} submitLabel={t('pair')}>
          <TextField
            control={form.control}
            name="code"
            label={t('code')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </Form>
      )}
    </Doorway>
  );
}

/** An expired kiosk sends its punches once paired again. A revoked one must send them first. */
export function PairAgain({ pairing: { kiosk, endedBy } }: { pairing: Pairing }): ReactNode {
  const t = useKioskText();
  const errorText = useErrorText();
  const isRevoked = endedBy === 'kiosk_revoked';
  const hasPending = useUnsentRecords().some(({ state }) => state === 'pending');
  const notice = (
    <>
      <Banner
        tone="warning"
        message={isRevoked ? errorText(endedBy) : t('expired', { name: kiosk.name })}
      />
      <Row>
        <SyncBadge shared />
      </Row>
    </>
  );
  return <PairForm notice={notice} blocked={isRevoked && hasPending} />;
}
