import type { ReactNode } from 'react';
import { EntryStatusChip } from '../entries/EntryStatusChip';
import { SyncChip } from '../sync/SyncChip';
import type { ShownEntry } from './shown-entries';

/** An entry's status, once it has reached the server. Until then, how far it has got. */
export function EntryStateChip({ entry }: { entry: ShownEntry }): ReactNode {
  const record = entry.resubmission ?? entry.record;
  return record && record.state !== 'sent' ? (
    <SyncChip short state={record.state} />
  ) : (
    <EntryStatusChip status={entry.status} />
  );
}
