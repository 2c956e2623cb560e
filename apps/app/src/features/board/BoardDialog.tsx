import { editOf } from '@timesheet/core/shifts/edits';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/Dialog';
import { CandidatePicker } from '../schedule/CandidatePicker';
import { BudgetDialog } from './BudgetDialog';
import { CopyWeekDialog } from './editor/CopyWeekDialog';
import { SkippedList } from './editor/OutcomePreview';
import { ShiftDialog } from './editor/ShiftDialog';
import { MoveDialog } from './MoveDialog';
import type { BoardDialogProps } from './props';
import { ShortcutsDialog } from './ShortcutsDialog';
import { useBoardText } from './text';
import type { OpenDialog } from './use-board-actions';

export function BoardDialog({
  dialog,
  ...props
}: BoardDialogProps & { dialog: OpenDialog }): ReactNode {
  const t = useBoardText();
  const { writer, actions, onClose } = props;
  switch (dialog.kind) {
    case 'add':
      return <ShiftDialog {...props} place={dialog.place} />;
    case 'edit':
      return <ShiftDialog {...props} key="edit" edited={dialog.tile} />;
    case 'duplicate':
    case 'repeat':
      return <ShiftDialog {...props} like={dialog.tile} many={dialog.kind === 'repeat'} />;
    case 'candidates': {
      const { shift, site, missionTitle } = dialog.tile;
      return (
        <CandidatePicker
          shift={{ ...shift, missionTitle, siteName: site.name, timeZone: site.timeZone }}
          onPick={({ id }) =>
            writer.draft([editOf(shift, { ...shift, userId: id })]).then(actions.report)
          }
          onClose={onClose}
        />
      );
    }
    case 'move':
      return <MoveDialog {...props} shifts={dialog.shifts} />;
    case 'copyWeek':
      return <CopyWeekDialog {...props} />;
    case 'budget':
      return <BudgetDialog site={dialog.site} onClose={onClose} />;
    case 'shortcuts':
      return <ShortcutsDialog onClose={onClose} />;
    case 'skipped':
      return (
        <Dialog title={t('skipped', { count: dialog.skipped.length })} onClose={onClose}>
          <SkippedList skipped={dialog.skipped} />
        </Dialog>
      );
  }
}
