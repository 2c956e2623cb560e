import { toTypedTimes } from '@timesheet/core/entries/form-times';
import { assertTypedTimes } from '@timesheet/core/entries/typed-times';
import { covers, type DateRange } from '@timesheet/core/time/dates';
import { spanAt } from '@timesheet/core/time/zones';
import { ApiError } from '@timesheet/core/api/error';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { TimeOfDay } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { TimesFields, TimesForm } from '../entries/TimesFields';
import { useWeekSheetText } from './text';
import type { SheetLine } from './use-sheet-lines';

const LineForm = v.object({ ...TimesForm.entries, clockOut: TimeOfDay });

interface LineDialogProps {
  name: string;
  line: SheetLine;
  week: DateRange;
  onChange: (line: SheetLine) => void;
  onClose: () => void;
}

export function LineDialog({ name, line, week, onChange, onClose }: LineDialogProps): ReactNode {
  const t = useWeekSheetText();
  const shown = toTypedTimes(line, line.timeZone);
  const form = useSchemaForm(LineForm, {
    ...shown,
    clockOut: shown.clockOut ?? '',
    breakMin: line.breakMin,
  });

  function apply({ date, clockIn, clockOut, breakMin }: v.InferOutput<typeof LineForm>): void {
    if (!covers(week, date)) throw new ApiError('outside_week', { field: 'date' });
    const { start, end } = spanAt(date, clockIn, clockOut, line.timeZone);
    assertTypedTimes(start, end, breakMin);
    onChange({ ...line, clockIn: start, clockOut: end, breakMin, isAbsent: false });
  }
  const markAbsent = (): void => {
    onChange({ ...line, isAbsent: true });
    onClose();
  };

  return (
    <FormDialog
      title={name}
      form={form}
      submitLabel={t('apply')}
      onSubmit={apply}
      onClose={onClose}
      renderActions={() => <Button label={t('absent')} onPress={markAbsent} />}
    >
      <FormProvider {...form}>
        <TimesFields zone={line.timeZone} />
      </FormProvider>
    </FormDialog>
  );
}
