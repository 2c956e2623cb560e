import { DateField as DateSchema, Id } from '@timesheet/core/api/fields';
import type { PlanShift } from '@timesheet/core/api/plan';
import { rangeOf } from '@timesheet/core/shifts/effects';
import { moveShift } from '@timesheet/core/shifts/placing';
import { daysBetween } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { usePersonOptions } from '../people/use-person-options';
import type { BoardDialogProps } from './props';
import { useBoardText } from './text';

const Destination = v.object({ date: DateSchema, userId: v.nullable(Id) });

/** Does in a form what dragging does on the grid. */
export function MoveDialog({
  shifts,
  model,
  actions,
  onClose,
}: BoardDialogProps & { shifts: PlanShift[] }): ReactNode {
  const t = useBoardText();
  const firstDate = rangeOf(shifts).from;
  const form = useSchemaForm(Destination, { date: firstDate, userId: null });
  const place =
    (as: 'move' | 'copy') =>
    ({ date, userId }: v.InferOutput<typeof Destination>): void => {
      const move = { days: daysBetween(firstDate, date), userId: userId ?? undefined };
      actions.place(
        shifts.map((shift) => ({ shift, values: moveShift(shift, move, model.zoneOf) })),
        as,
      );
    };
  return (
    <FormDialog
      title={t('moveOrCopy')}
      subtitle={t('shifts', { count: shifts.length })}
      size="small"
      form={form}
      submitLabel={t('move')}
      onSubmit={place('move')}
      renderActions={(submitWith) => (
        <Button label={t('copy')} onPress={() => submitWith(place('copy'))} />
      )}
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label={t('firstDate')} />
      <SelectField
        {...usePersonOptions()}
        control={form.control}
        name="userId"
        label={t('person')}
        noneLabel={t('samePeople')}
      />
    </FormDialog>
  );
}
