import { entryRoutes } from '@timesheet/core/api/entries';
import { Id, Reason } from '@timesheet/core/api/fields';
import { spanAt } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { NetworkError } from '../../api/client';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { TextField, TimeOfDay } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { toast } from '../../ui/toast';
import { PlaceFields, PlaceForm, useSiteZone } from '../entries/PlaceFields';
import { useEntriesText } from '../entries/text';
import { TimesFields, TimesForm } from '../entries/TimesFields';
import { usePersonOptions } from '../people/use-person-options';
import { useAttendanceText } from './text';

const ManualForm = v.object({
  ...TimesForm.entries,
  ...PlaceForm.entries,
  clockOut: TimeOfDay,
  userId: Id,
  reason: Reason,
});

export function AddEntryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useAttendanceText();
  const words = useEntriesText();
  const { company } = useSession();
  const create = useApiMutation(entryRoutes.create, { onSuccess: () => toast(t('added')) });
  const form = useSchemaForm(ManualForm, {
    userId: '',
    siteId: '',
    missionId: null,
    date: useToday(),
    clockIn: '',
    clockOut: '',
    breakMin: 0,
    reason: '',
  });
  const zone = useSiteZone(useWatch({ control: form.control, name: 'siteId' }));

  function save({
    date,
    clockIn,
    clockOut,
    ...rest
  }: v.InferOutput<typeof ManualForm>): Promise<unknown> {
    if (!zone) throw new NetworkError('unreachable');
    const { start, end } = spanAt(date, clockIn, clockOut, zone);
    return create.mutateAsync({ body: { ...rest, clockIn: start, clockOut: end } });
  }

  return (
    <FormDialog title={t('add')} form={form} onSubmit={save} onClose={onClose}>
      <SelectField {...usePersonOptions()} control={form.control} name="userId" label={t('who')} />
      <FormProvider {...form}>
        <PlaceFields />
        <TimesFields zone={zone ?? company.timeZone} />
      </FormProvider>
      <TextField
        control={form.control}
        name="reason"
        label={words('reason')}
        hint={words('reasonHint')}
      />
    </FormDialog>
  );
}
