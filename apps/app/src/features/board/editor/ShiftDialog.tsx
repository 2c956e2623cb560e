import { planRoutes, type ShiftEdit } from '@timesheet/core/api/plan';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { usePlatform } from '../../../platform/platform';
import { Button } from '../../../ui/Button';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import type { BoardDialogProps } from '../props';
import { useBoardText } from '../text';
import {
  checkedValues,
  ShiftFormSchema,
  startingValues,
  toRepeat,
  toSeriesEdit,
  type ShiftEntry,
  type ShiftSource,
} from './shift-form';
import { ShiftFields } from './ShiftFields';
import { ShiftMenu } from './ShiftMenu';
import { useEditorText } from './text';

export function ShiftDialog(props: BoardDialogProps & ShiftSource): ReactNode {
  const { model, writer, actions, edited, like, onClose } = props;
  const t = useEditorText();
  const boardText = useBoardText();
  const { newId } = usePlatform();
  const form = useSchemaForm(ShiftFormSchema, startingValues(props, model));
  const [many, reach] = useWatch({ control: form.control, name: ['many', 'reach'] });
  const isBulk = many || reach !== 'one';
  // Kept across tries, so that saving again after a lost answer cannot add the shift twice.
  const [id] = useState(() => edited?.shift.id ?? newId());

  const toEdit = (entry: ShiftEntry): ShiftEdit => ({
    id,
    version: edited?.shift.version,
    values: checkedValues(entry, model.zoneOf),
  });

  async function publishOne(entry: ShiftEntry): Promise<void> {
    const body = { edits: [toEdit(entry)], publish: true };
    const outcome = await writer.publish((call) => call(planRoutes.edit, { body }));
    actions.reportPublished(t('savedAndPublished'), outcome);
  }

  async function draftOne(entry: ShiftEntry): Promise<void> {
    actions.report(await writer.draft([toEdit(entry)]));
  }

  async function draftMany(entry: ShiftEntry): Promise<void> {
    const { values } = toEdit(entry);
    const outcome = await writer.bulk((call) =>
      edited
        ? call(planRoutes.editFollowing, toSeriesEdit(edited.shift, values, entry.reach))
        : call(planRoutes.repeat, { body: toRepeat(entry, like?.shift.seriesId) }),
    );
    actions.report(outcome);
  }

  return (
    <FormDialog
      title={t(edited ? 'edit' : 'add')}
      subtitle={edited && boardText(edited.shift.state)}
      form={form}
      submitLabel={t(isBulk ? 'saveDrafts' : 'publish')}
      onSubmit={isBulk ? draftMany : publishOne}
      onClose={onClose}
      renderActions={(submitWith) => (
        <>
          <ShiftMenu {...props} form={form} />
          {!isBulk && <Button label={t('saveDraft')} onPress={() => submitWith(draftOne)} />}
        </>
      )}
    >
      <ShiftFields form={form} source={props} model={model} />
    </FormDialog>
  );
}
