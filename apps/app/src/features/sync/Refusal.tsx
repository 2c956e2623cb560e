import { ApiError } from '@timesheet/core/api/error';
import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n/error-text';
import { useOutbox } from '../../sync/hooks';
import type { OutboxRecord } from '../../sync/record';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/Layout';
import { toastError } from '../../ui/toast';
import { punchKind } from '../clock/punch-kind';
import { useSyncText } from './text';

type AdviceKey = `wayOut${'' | 'Open' | 'Locked' | 'Punch' | 'Superseded'}`;

function getAdviceKey({ kind, refusal }: OutboxRecord): AdviceKey {
  if (refusal?.problem === 'stale_version') return 'wayOutSuperseded';
  if (kind !== punchKind.name) return 'wayOut';
  if (refusal?.problem === 'entry_already_open') return 'wayOutOpen';
  return refusal?.problem === 'period_locked' ? 'wayOutLocked' : 'wayOutPunch';
}

interface RefusalProps {
  record: OutboxRecord;
  /** On a shared device, where nobody may remove someone else's record. */
  shared?: boolean;
}

/** Why the server refused a record, and the way out. */
export function Refusal({ record, shared }: RefusalProps): ReactNode {
  const t = useSyncText();
  const errorText = useErrorText();
  const outbox = useOutbox();
  if (!record.refusal) return null;

  const { problem, details } = record.refusal;
  const adviceKey = getAdviceKey(record);
  // The record names a version that has been replaced, so a retry can never succeed.
  const isSuperseded = adviceKey === 'wayOutSuperseded';

  async function discard(): Promise<void> {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
    };
    if (await confirm({ ...question, danger: true })) await outbox.discard(record);
  }
  return (
    <Banner
      tone="warning"
      title={isSuperseded ? t('superseded') : errorText(new ApiError(problem, details))}
      message={t(adviceKey)}
      action={
        <Row wrap>
          {!isSuperseded && (
            <Button
              label={t('retry')}
              onPress={() => void outbox.retry(record).catch(toastError)}
            />
          )}
          {!shared && adviceKey !== 'wayOutOpen' && (
            <Button
              variant={isSuperseded ? 'secondary' : 'ghost'}
              label={t('discard')}
              onPress={() => void discard().catch(toastError)}
            />
          )}
        </Row>
      }
    />
  );
}
