import { securityRoutes, type Device } from '@timesheet/core/api/security';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ButtonRow, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { useKitText } from '../../ui/words';
import { PasswordProofDialog } from './ProofDialog';
import { useSecurityText } from './text';

function DeviceRow({
  device,
  onSignOut,
}: {
  device: Device;
  onSignOut: (name: string) => void;
}): ReactNode {
  const t = useSecurityText();
  const format = useFormat();
  const { browser, system, lastSeenAt, current } = device;
  const name = system
    ? t('deviceOn', { program: browser ?? t('app'), system })
    : (browser ?? t('otherProgram'));
  return (
    <ListRow
      icon={system === 'iOS' || system === 'Android' ? Smartphone : Monitor}
      title={name}
      subtitle={current ? undefined : t('lastSeen', { when: format.dateTime(lastSeenAt) })}
      trailing={current && <Chip tone="brand" label={t('thisDevice')} />}
      actions={!current && <Button label={t('signOut')} onPress={() => onSignOut(name)} />}
    />
  );
}

export function DevicesCard(): ReactNode {
  const t = useSecurityText();
  const kitText = useKitText();
  const devices = useApiPages(securityRoutes.devices, { query: { limit: 20 } }, { persist: false });
  const signOut = useApiMutation(securityRoutes.signOutDevices);
  const [leaving, setLeaving] = useState<{ title: string; deviceId?: string }>();
  const hasOthers = devices.data?.some(({ current }) => !current);
  return (
    <>
      <Card flush title={t('devices')}>
        <QueryState query={devices}>
          {(all) =>
            all.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onSignOut={(title) => setLeaving({ title, deviceId: device.id })}
              />
            ))
          }
        </QueryState>
        {devices.hasNextPage && (
          <Button variant="link" label={kitText('showMore')} onPress={devices.loadMore} />
        )}
        {hasOthers && (
          <Stack padding="lg">
            <ButtonRow>
              <Button
                label={t('signOutOthers')}
                onPress={() => setLeaving({ title: t('signOutOthers') })}
              />
            </ButtonRow>
          </Stack>
        )}
      </Card>
      {leaving && (
        <PasswordProofDialog
          title={leaving.title}
          hint={t('signOutHint')}
          submitLabel={t('signOut')}
          onSubmit={(proof) =>
            signOut.mutateAsync({ body: { ...proof, deviceId: leaving.deviceId } })
          }
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
