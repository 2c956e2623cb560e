import {
  ABSENCE_KINDS,
  absenceRoutes,
  NewAbsence,
  type Absence,
} from '@timesheet/core/api/absences';
import { availabilityRoutes } from '@timesheet/core/api/availability';
import { absenceMinutes, countedDates } from '@timesheet/core/shifts/absences';
import { isLocalDate } from '@timesheet/core/time/dates';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { NumberField, TextField } from '../../ui/form/TextField';
import type { FieldProps } from '../../ui/form/use-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { toast } from '../../ui/toast';
import { usePersonOptions } from '../people/use-person-options';
import { WORKING_WEEK } from '../schedule/weekdays';
import { WeekdaysField } from '../schedule/WeekdaysField';
import { useAbsenceText } from './text';

const USUAL_DAY_MIN = 7 * 60;

interface AbsenceDialogProps {
  /** Records anyone's absence, starting with `defaultUserId`. Otherwise it requests the user's own leave. */
  forOthers?: boolean;
  defaultUserId?: string;
  onSaved?: (absence: Absence) => void;
  onClose: () => void;
}

export function AbsenceDialog({
  forOthers,
  defaultUserId = '',
  onSaved,
  onClose,
}: AbsenceDialogProps): ReactNode {
  const t = useAbsenceText();
  const format = useFormat();
  const today = useToday();
  const { user } = useSession();
  const form = useSchemaForm(NewAbsence, {
    userId: forOthers ? defaultUserId : user.id,
    kind: 'paid_leave',
    from: today,
    to: today,
    weekdays: WORKING_WEEK,
    dailyMin: USUAL_DAY_MIN,
    note: '',
  });
  const { control, setValue, getValues, getFieldState } = form;
  const typed = useWatch({ control });
  const { userId = '', from = '' } = typed;
  const contractMin = useApiQuery(
    availabilityRoutes.get,
    { params: { id: userId } },
    { enabled: userId !== '' },
  ).data?.contractMin;
  const create = useApiMutation(absenceRoutes.create, {
    onSuccess(absence) {
      toast(t(absence.status === 'approved' ? 'recorded' : 'sent'));
      onSaved?.(absence);
    },
  });

  useEffect(() => {
    if (getFieldState('dailyMin').isTouched) return;
    setValue(
      'dailyMin',
      contractMin ? Math.round(contractMin / WORKING_WEEK.length) : USUAL_DAY_MIN,
    );
  }, [contractMin, getFieldState, setValue]);
  useEffect(() => {
    if (isLocalDate(from) && getValues('to') < from) setValue('to', from);
  }, [from, getValues, setValue]);

  const parsed = v.safeParse(NewAbsence, typed);
  return (
    <FormDialog
      title={t(forOthers ? 'record' : 'ask')}
      form={form}
      submitLabel={forOthers ? undefined : t('send')}
      onSubmit={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      {forOthers && <PersonField control={control} name="userId" label={t('person')} />}
      <SelectField
        control={control}
        name="kind"
        label={t('kind')}
        options={ABSENCE_KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <FieldRow>
        <DateField control={control} name="from" label={t('from')} />
        <DateField control={control} name="to" label={t('to')} />
      </FieldRow>
      <WeekdaysField control={control} name="weekdays" label={t('weekdays')} />
      <NumberField
        control={control}
        name="dailyMin"
        label={t('daily')}
        scale={60}
        suffix="h"
        hint={
          parsed.success
            ? t('total', {
                count: countedDates(parsed.output).length,
                hours: format.hours(absenceMinutes(parsed.output)),
              })
            : undefined
        }
      />
      <TextField control={control} name="note" label={t('note')} />
    </FormDialog>
  );
}

/** Apart, because only planners may list people. */
function PersonField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return <SelectField {...usePersonOptions()} {...props} />;
}
