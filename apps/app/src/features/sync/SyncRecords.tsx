import { msBetween } from '@timesheet/core/time/instants';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useAllRecords, useOutbox } from '../../sync/hooks';
import { recordsOfKind, type OutboxRecord } from '../../sync/record';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { RECORD_KINDS } from '../../sync/kinds';
import { punchKind } from '../clock/punch-kind';
import { PunchLines } from './PunchLines';
import { Refusal } from './Refusal';
import { SYNC_LOOKS, SyncChip } from './SyncChip';
import { useSyncText } from './text';

const PAGE_SIZE = 30;
const URGENCY = { refused: 0, pending: 1, sent: 2 };

function RecordLines({ record }: { record: OutboxRecord }): ReactNode {
  const format = useFormat();
  const [punched] = recordsOfKind(punchKind, [record]);
  if (punched) return <PunchLines entry={punched.payload} />;
  return (
    <Stack gap="none">
      <Text variant="strong" numberOfLines={2}>
        {RECORD_KINDS.find(({ name }) => name === record.kind)?.labelOf(record.payload)}
      </Text>
      <Text variant="caption" tone="muted">
        {format.dateTime(record.savedAt)}
      </Text>
    </Stack>
  );
}

function SendNow(): ReactNode {
  const t = useSyncText();
  const outbox = useOutbox();
  const [attempt, setAttempt] = useState<'none' | 'running' | 'over'>('none');
  const send = (): void => {
    setAttempt('running');
    void outbox.flush().then(() => setAttempt('over'));
  };
  return (
    <Banner
      {...SYNC_LOOKS.pending}
      message={t(attempt === 'over' ? 'stillUnsent' : 'pendingHint')}
      action={<Button label={t('sendNow')} loading={attempt === 'running'} onPress={send} />}
    />
  );
}

/** Every record of this device, those that need attention first. */
export function SyncRecords({ shared }: { shared?: boolean }): ReactNode {
  const t = useSyncText();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const records = useAllRecords()
    .filter(({ state }) => !shared || state !== 'sent')
    .sort((a, b) => URGENCY[a.state] - URGENCY[b.state] || msBetween(a.savedAt, b.savedAt));

  return (
    <Stack>
      {records.every(({ state }) => state === 'sent') && (
        <Banner tone="success" icon={CloudCheck} title={t('allSent')} message={t('allSentHint')} />
      )}
      {records.some(({ state }) => state === 'pending') && <SendNow />}
      {records.length > 0 && (
        <Card flush>
          {records.slice(0, limit).map((record) => (
            <Stack key={`${record.kind} ${record.id}`} padding="lg" gap="sm">
              <Row wrap justify="between">
                <Stack style={{ flexShrink: 1 }}>
                  <RecordLines record={record} />
                </Stack>
                <SyncChip state={record.state} />
              </Row>
              <Refusal record={record} shared={shared} />
            </Stack>
          ))}
        </Card>
      )}
      {records.length > limit && (
        <Button label={t('showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Stack>
  );
}
