import { kioskRoutes, type PairingCode } from '@timesheet/core/api/kiosks';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useParams, useSetParams } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { DataTable } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { AddKioskDialog } from './AddKioskDialog';
import { useKiosksText } from './admin-text';
import { KioskPanel } from './KioskPanel';
import { KioskStatus } from './KioskStatus';
import { PairingCodeDialog } from './SecretDialog';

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
