import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { SyncRecords } from './SyncRecords';
import { useSyncText } from './text';

export function SyncScreen(): ReactNode {
  return (
    <Screen narrow title={useSyncText()('title')}>
      <SyncRecords />
    </Screen>
  );
}
