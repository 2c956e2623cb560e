import { ApiError } from '@timesheet/core/api/error';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import type { Candidate } from '@timesheet/core/api/staffing';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Dialog } from '../../ui/Dialog';
import { QueryState } from '../../ui/QueryState';
import { toast } from '../../ui/toast';
import { useCandidateText } from './candidate-text';
import { CandidatePicker } from './CandidatePicker';

/** "Who can take this?" away from the board, where choosing someone takes effect at once. */
export function CandidatesDialog({
  shiftId,
  onClose,
}: {
  shiftId: string;
  onClose: () => void;
}): ReactNode {
  const t = useCandidateText();
  const params = { id: shiftId };
  const query = useApiQuery(shiftRoutes.get, { params }, { persist: false });
  const update = useApiMutation(shiftRoutes.update);
  const shift = query.data;
  if (!shift) {
    return (
      <Dialog title={t('title')} onClose={onClose}>
        <QueryState query={query}>{() => null}</QueryState>
      </Dialog>
    );
  }

  const assign = async ({ id, name }: Candidate): Promise<void> => {
    if (shift.hasChange) throw new ApiError('shift_has_change');
    await update.mutateAsync({ params, body: { version: shift.version, userId: id } });
    toast(t('assigned', { name }));
  };
  return <CandidatePicker shift={shift} onPick={assign} onClose={onClose} />;
}
