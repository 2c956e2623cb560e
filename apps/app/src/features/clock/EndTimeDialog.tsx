import { DateField as DateSchema } from '@timesheet/core/api/fields';
import type { ClockAction } from '@timesheet/core/clock/actions';
import type { LocalEntry } from '@timesheet/core/clock/local-entry';
import { likelyEnd } from '@timesheet/core/clock/shifts';
import { toInstant } from '@timesheet/core/time/instants';
import { instantAt, wallClock } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useFormat } from '../../i18n/format';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { TimeField, TimeOfDay } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/Text';
import { useClockText } from './text';

const EndForm = v.object({ date: DateSchema, clockOut: TimeOfDay });

export type CloseAction = Extract<ClockAction, { type: 'close' }>;

interface EndTimeDialogProps {
  entry: LocalEntry;
  /** Whose entries are closed, when a leader does it for others. */
  names?: string[];
  save: (action: CloseAction) => Promise<void>;
  onClose: () => void;
}

export function EndTimeDialog({ entry, names, save, onClose }: EndTimeDialogProps): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const { clockIn, timeZone, siteName } = entry;
  const likely = wallClock(likelyEnd(entry, toInstant(Date.now())), timeZone);
  const form = useSchemaForm(EndForm, { date: likely.date, clockOut: likely.time });
  return (
    <FormDialog
      title={t('endTitle')}
      subtitle={t('endSubtitle', { time: format.dateTime(clockIn, timeZone), site: siteName })}
      form={form}
      onSubmit={({ date, clockOut }) =>
        save({ type: 'close', entryId: entry.id, clockOut: instantAt(date, clockOut, timeZone) })
      }
      onClose={onClose}
    >
      {names && <Text variant="strong">{names.join(', ')}</Text>}
      <FieldRow>
        <DateField control={form.control} name="date" label={t('endDate')} />
        <TimeField
          control={form.control}
          name="clockOut"
          label={t('endTime')}
          hint={format.zoneLabel(clockIn, timeZone) ?? undefined}
        />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t('endHint')}
      </Text>
    </FormDialog>
  );
}
