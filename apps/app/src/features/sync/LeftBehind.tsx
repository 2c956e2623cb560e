import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { readEveryonesRecords } from '../../sync/ledger';
import { recordsOfKind } from '../../sync/record';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { punchKind } from '../clock/punch-kind';
import { PunchLines } from './PunchLines';
import { useSyncText } from './text';

/** Keeps unsent hours readable for someone who can no longer sign in. Messages and notes stay private. */
export function LeftBehind(): ReactNode {
  const t = useSyncText();
  const { store } = usePlatform();
  const [isOpen, setOpen] = useState(false);
  const { data: records = [] } = useQuery({
    queryKey: ['left behind'],
    queryFn: () => readEveryonesRecords(store.outbox),
    networkMode: 'always',
    staleTime: 0,
  });
  const unsent = recordsOfKind(punchKind, records).filter(({ state }) => state !== 'sent');
  const title = t('leftBehind', { count: unsent.length });
  if (unsent.length === 0) return null;

  return (
    <>
      <Banner
        tone="warning"
        message={title}
        action={<Button label={t('show')} onPress={() => setOpen(true)} />}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Text tone="secondary">{t('leftBehindHint')}</Text>
          {unsent.map(({ id, savedAt, payload }) => (
            <PunchLines key={id + savedAt} entry={payload} />
          ))}
        </Dialog>
      )}
    </>
  );
}
