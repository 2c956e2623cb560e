import type { Entry } from '@timesheet/core/api/entries';
import { DateField as DateSchema, Minutes } from '@timesheet/core/api/fields';
import { fromTypedTimes } from '@timesheet/core/entries/form-times';
import { workedTime } from '@timesheet/core/entries/worked-time';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useFormat } from '../../i18n/format';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/Field';
import { NumberField, TimeField, TimeOfDay } from '../../ui/form/TextField';
import { Text } from '../../ui/Text';
import { useEntriesText } from './text';

export const TimesForm = v.object({
  date: DateSchema,
  clockIn: TimeOfDay,
  clockOut: v.nullable(TimeOfDay),
  breakMin: Minutes,
});

interface TimesFieldsProps {
  zone: string;
  /** The entry being changed. While it is open, the clock-out may be left empty. */
  punched?: Pick<Entry, 'clockIn' | 'clockOut'>;
}

/** The fields of `TimesForm`, with the hours that they come to. Needs a `FormProvider`. */
export function TimesFields({ zone, punched }: TimesFieldsProps): ReactNode {
  const t = useEntriesText();
  const format = useFormat();
  const { control } = useFormContext<v.InferInput<typeof TimesForm>>();
  const parsed = v.safeParse(TimesForm, useWatch({ control }));
  const typed = parsed.success ? parsed.output : null;
  const times = typed && {
    ...fromTypedTimes(typed, zone, punched),
    correctedBreakMin: typed.breakMin,
  };
  const mayStayOpen = punched?.clockOut === null;
  const endsNextDay = !!typed?.clockOut && typed.clockOut < typed.clockIn;
  const openHint = mayStayOpen && !typed?.clockOut ? t('leaveOpen') : undefined;

  return (
    <>
      <DateField control={control} name="date" label={t('date')} />
      <FieldRow>
        <TimeField
          control={control}
          name="clockIn"
          label={t('clockIn')}
          hint={(times && format.zoneLabel(times.clockIn, zone)) ?? undefined}
        />
        <TimeField
          control={control}
          name="clockOut"
          label={t('clockOut')}
          nullable={mayStayOpen}
          hint={endsNextDay ? t('nextDay') : openHint}
        />
        <NumberField control={control} name="breakMin" label={t('break')} suffix="min" />
      </FieldRow>
      {times?.clockOut && (
        <Text aria-live="polite" variant="strong" tabular>
          {t('result', { hours: format.hours(workedTime(times).workedMin) })}
        </Text>
      )}
    </>
  );
}
