import { availabilityRoutes, type DayLimit } from '@timesheet/core/api/availability';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Dialog } from '../../ui/Dialog';
import { SegmentedField } from '../../ui/form/ChoiceFields';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { TimeField, TimeOfDay } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { useWeekdays } from '../schedule/weekdays';
import { useAbsenceText } from './text';

const KINDS = ['any', 'between', 'off'] as const;

const Day = v.variant('kind', [
  v.object({
    kind: v.picklist(['any', 'off']),
    weekday: v.number(),
    from: v.string(),
    to: v.string(),
  }),
  v.object({ kind: v.literal('between'), weekday: v.number(), from: TimeOfDay, to: TimeOfDay }),
]);
const UsualWeek = v.object({ days: v.array(Day) });

interface AvailabilityProps {
  userId: string;
  onClose: () => void;
}

function AvailabilityForm({
  userId,
  limits,
  onClose,
}: AvailabilityProps & { limits: DayLimit[] }): ReactNode {
  const t = useAbsenceText();
  const weekdays = useWeekdays();
  const save = useApiMutation(availabilityRoutes.set);
  const form = useSchemaForm(UsualWeek, {
    days: weekdays.map(({ weekday }): v.InferInput<typeof Day> => {
      const limit = limits.find((candidate) => candidate.weekday === weekday);
      const kind = limit ? (limit.hours ? 'between' : 'off') : 'any';
      return { weekday, kind, from: '08:00', to: '18:00', ...limit?.hours };
    }),
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'days' });

  function submit({ days }: v.InferOutput<typeof UsualWeek>): Promise<unknown> {
    const chosen = days.flatMap(({ weekday, kind, from, to }) =>
      kind === 'any' ? [] : { weekday, hours: kind === 'off' ? null : { from, to } },
    );
    return save.mutateAsync({ params: { id: userId }, body: { limits: chosen } });
  }

  return (
    <FormDialog
      title={t('availability')}
      subtitle={t('availabilityWhy')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      {weekdays.map(({ weekday, long }, index) => (
        <Stack key={weekday} role="group" aria-label={long} gap="sm">
          <SegmentedField
            control={control}
            name={`days.${index}.kind`}
            label={long}
            options={KINDS.map((value) => ({ value, label: t(value) }))}
          />
          {typed[index]?.kind === 'between' && (
            <FieldRow>
              <TimeField control={control} name={`days.${index}.from`} label={t('hoursFrom')} />
              <TimeField control={control} name={`days.${index}.to`} label={t('hoursTo')} />
            </FieldRow>
          )}
        </Stack>
      ))}
    </FormDialog>
  );
}

export function AvailabilityDialog(props: AvailabilityProps): ReactNode {
  const t = useAbsenceText();
  const query = useApiQuery(availabilityRoutes.get, { params: { id: props.userId } });
  if (query.data)
    return (
      <AvailabilityForm
        key={JSON.stringify(query.data.limits)}
        {...props}
        limits={query.data.limits}
      />
    );
  return (
    <Dialog title={t('availability')} onClose={props.onClose}>
      <QueryState query={query}>{() => null}</QueryState>
    </Dialog>
  );
}
