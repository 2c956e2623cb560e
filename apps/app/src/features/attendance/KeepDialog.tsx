import { decisionRoutes } from '@timesheet/core/api/decisions';
import type { Entry } from '@timesheet/core/api/entries';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { ReasonDialog } from '../entries/ReasonDialog';
import { useEntriesText } from '../entries/text';
import { useDecisionText } from './decision-text';

/** Settles a conflict by leaving the entry as it is, which refuses punched time and so needs a reason. */
export function KeepDialog({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const t = useDecisionText();
  const words = useEntriesText();
  const dismiss = useApiMutation(decisionRoutes.dismissConflict);
  return (
    <ReasonDialog
      title={t('keepTitle')}
      subtitle={entry.userName}
      hint={words('reasonHint')}
      submitLabel={t('keep')}
      onSubmit={({ reason }) =>
        dismiss.mutateAsync({ params: { id: entry.id }, body: { version: entry.version, reason } })
      }
      onClose={onClose}
    />
  );
}
