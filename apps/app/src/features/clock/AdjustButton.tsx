import { MAX_NOTE_LENGTH } from '@timesheet/core/api/entries';
import { Minutes, text } from '@timesheet/core/api/fields';
import type { ClockAction } from '@timesheet/core/clock/actions';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { NumberField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { isSettled, type ShownEntry } from './shown-entries';
import { useClockText } from './text';

const Statement = v.object({ breakMin: Minutes, note: text(MAX_NOTE_LENGTH) });

interface AdjustProps {
  entry: ShownEntry;
  save: (action: ClockAction) => Promise<void>;
}

function AdjustDialog({ entry, save, onClose }: AdjustProps & { onClose: () => void }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const form = useSchemaForm(Statement, { breakMin: entry.breakMin, note: entry.note ?? '' });
  // A break left as it was stays punched or assumed: confirming it would round it a second time.
  const submit = ({ breakMin, note }: v.InferOutput<typeof Statement>): Promise<void> =>
    save({
      type: 'confirm',
      entryId: entry.id,
      note,
      breakMin: breakMin === entry.breakMin ? null : breakMin,
    });
  return (
    <FormDialog
      title={t('adjustTitle')}
      subtitle={`${format.timeRange(entry.clockIn, entry.clockOut, entry.timeZone)} · ${entry.siteName}`}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <NumberField control={form.control} name="breakMin" label={t('breakTaken')} suffix="min" />
      <TextField
        control={form.control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        multiline
      />
    </FormDialog>
  );
}

/** Lets a worker correct the break and add a note, until someone has dealt with the entry. */
export function AdjustButton({ entry, save }: AdjustProps): ReactNode {
  const t = useClockText();
  const [isOpen, setOpen] = useState(false);
  const mayAdjust = entry.clockOut !== null && !(entry.server && isSettled(entry.server));
  return (
    <>
      {mayAdjust && <Button icon={Pencil} label={t('adjust')} onPress={() => setOpen(true)} />}
      {isOpen && <AdjustDialog entry={entry} save={save} onClose={() => setOpen(false)} />}
    </>
  );
}
