import { planRoutes, type PlanShift } from '@timesheet/core/api/plan';
import { editOf } from '@timesheet/core/shifts/edits';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { confirm } from '../../../ui/confirm';
import { Menu } from '../../../ui/Menu';
import { useTheme } from '../../../ui/theme';
import { toastError } from '../../../ui/toast';
import type { BoardDialogProps } from '../props';
import { toSeriesEdit, useShiftEntry, type ShiftForm, type ShiftSource } from './shift-form';
import { TemplateDialog } from './TemplateDialog';
import { useEditorText } from './text';

export function ShiftMenu({
  form,
  edited: tile,
  writer,
  actions,
  onClose,
}: BoardDialogProps & ShiftSource & { form: ShiftForm }): ReactNode {
  const t = useEditorText();
  const reach = useWatch({ control: form.control, name: 'reach' });
  const entry = useShiftEntry(form);
  const [isNaming, setNaming] = useState(false);

  async function remove(shift: PlanShift): Promise<void> {
    if (reach !== 'one') {
      actions.report(
        await writer.bulk((call) =>
          call(planRoutes.editFollowing, toSeriesEdit(shift, null, reach)),
        ),
      );
    } else if (shift.state === 'draft') {
      actions.remove([shift]);
    } else {
      const question = {
        title: t('cancelTitle'),
        message: t('cancelMessage'),
        confirmLabel: t('cancelShift'),
        cancelLabel: t('keep'),
        danger: true,
      };
      if (!(await confirm(question))) return;
      const outcome = await writer.publish((call) =>
        call(planRoutes.edit, { body: { edits: [editOf(shift, null)], publish: true } }),
      );
      actions.reportPublished(t('cancelled'), outcome);
    }
    onClose();
  }

  function getRemoveLabel({ state }: PlanShift): string {
    if (reach !== 'one') return t('deleteFollowing');
    return t(state === 'draft' ? 'delete' : 'cancelShift');
  }

  const ofShift = tile
    ? [
        {
          label: t('duplicate'),
          icon: Copy,
          onPress: () => actions.open({ kind: 'duplicate', tile }),
        },
        {
          label: t('repeat'),
          icon: Repeat2,
          onPress: () => actions.open({ kind: 'repeat', tile }),
        },
        (tile.shift.state === 'changed' || tile.shift.state === 'removed') && {
          label: t('discard'),
          icon: Undo2,
          onPress: () => {
            actions.discard([tile.shift]);
            onClose();
          },
        },
        {
          label: getRemoveLabel(tile.shift),
          icon: Trash2,
          danger: true,
          onPress: () => void remove(tile.shift).catch(toastError),
        },
      ]
    : [];
  const saveTemplate = {
    label: t('saveTemplate'),
    icon: Bookmark,
    onPress: () => void form.trigger().then(setNaming),
  };

  return (
    <>
      <Menu label={t('more')} iconOnly={useTheme().isPhone} items={[saveTemplate, ...ofShift]} />
      {isNaming && entry && <TemplateDialog entry={entry} onClose={() => setNaming(false)} />}
    </>
  );
}
