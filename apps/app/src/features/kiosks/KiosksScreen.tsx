import { kioskRoutes, type Kiosk, type PairingCode } from '@timesheet/core/api/kiosks';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useParams, useSetParams } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { DataTable } from '../../ui/DataTable';
import { DetailPanel } from '../../ui/DetailPanel';
import { EmptyState } from '../../ui/EmptyState';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Fact } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { toastError } from '../../ui/toast';
import { useSiteOptions } from '../sites/use-site-options';
import { useKiosksText } from './admin-text';
import { PairingCodeDialog } from './SecretDialog';
import { SitePins } from './SitePins';

function KioskStatus({ kiosk }: { kiosk: Kiosk }): ReactNode {
  const t = useKiosksText();
  if (kiosk.revokedAt) return <Chip label={t('revoked')} />;
  return kiosk.lastSeenAt ? (
    <Chip tone="success" label={t('paired')} />
  ) : (
    <Chip tone="warning" label={t('unpaired')} />
  );
}

interface Issuing {
  onCode: (issued: PairingCode) => void;
  onClose: () => void;
}

function AddKioskDialog({ onCode, onClose }: Issuing): ReactNode {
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

function KioskPanel({
  kiosk,
  onCode,
  onClose,
  children,
}: Issuing & { kiosk: Kiosk; children: ReactNode }): ReactNode {
  const t = useKiosksText();
  const params = { id: kiosk.id };
  const newCode = useApiMutation(kioskRoutes.newCode, { onSuccess: onCode, onError: toastError });
  const revoke = useApiMutation(kioskRoutes.revoke, { onError: toastError });
  async function askToRevoke(): Promise<void> {
    const question = { title: t('revokeTitle', { name: kiosk.name }), message: t('revokeMessage') };
    if (await confirm({ ...question, confirmLabel: t('revoke'), danger: true }))
      revoke.mutate({ params });
  }
  const footer = !kiosk.revokedAt && (
    <>
      <Button
        variant="dangerOutline"
        label={t('revoke')}
        loading={revoke.isPending}
        onPress={() => void askToRevoke()}
      />
      <Button
        label={t('newCode')}
        loading={newCode.isPending}
        onPress={() => newCode.mutate({ params })}
      />
    </>
  );
  return (
    <DetailPanel title={kiosk.name} onClose={onClose} footer={footer}>
      <Fact label={kiosk.siteName}>
        <KioskStatus kiosk={kiosk} />
      </Fact>
      {!kiosk.revokedAt && <SitePins key={kiosk.siteId} siteId={kiosk.siteId} />}
      {children}
    </DetailPanel>
  );
}

export function KiosksScreen(): ReactNode {
  const t = useKiosksText();
  const format = useFormat();
  const kiosks = useApiPages(kioskRoutes.list, { query: {} });
  const { kiosk: openId } = useParams<'kiosk'>();
  const setParams = useSetParams<'kiosk'>();
  const [isAdding, setAdding] = useState(false);
  const [issued, setIssued] = useState<PairingCode | null>(null);
  const opened = kiosks.data?.find(({ id }) => id === openId);
  const showCode = (code: PairingCode): void => {
    setIssued(code);
    setParams({ kiosk: code.id });
  };

  return (
    <Screen
      scroll={false}
      title={t('title')}
      primary={
        <Button variant="primary" icon={Plus} label={t('add')} onPress={() => setAdding(true)} />
      }
      detail={
        opened && (
          <KioskPanel
            kiosk={opened}
            onCode={showCode}
            onClose={() => setParams({ kiosk: undefined })}
          >
            {issued && <PairingCodeDialog issued={issued} onClose={() => setIssued(null)} />}
          </KioskPanel>
        )
      }
    >
      <QueryState
        query={kiosks}
        empty={<EmptyState icon={Tablet} title={t('empty')} message={t('emptyHint')} />}
      >
        {(rows) => (
          <DataTable
            label={t('title')}
            rows={rows}
            keyOf={({ id }) => id}
            activeKey={openId}
            onRowPress={({ id }) => setParams({ kiosk: id })}
            onEndReached={kiosks.loadMore}
            columns={[
              { title: t('name'), render: ({ name }) => name },
              { title: t('site'), render: ({ siteName }) => siteName },
              { title: t('status'), render: (kiosk) => <KioskStatus kiosk={kiosk} /> },
              {
                title: t('lastSeen'),
                render: ({ lastSeenAt }) => lastSeenAt && format.dateTime(lastSeenAt),
              },
            ]}
          />
        )}
      </QueryState>
      {isAdding && <AddKioskDialog onCode={showCode} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
