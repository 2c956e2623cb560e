import type { ClockPlan } from '@timesheet/core/api/clock';
import { ApiError } from '@timesheet/core/api/error';
import { Id, Reason } from '@timesheet/core/api/fields';
import type { Shift } from '@timesheet/core/api/shifts';
import type { ClockAction } from '@timesheet/core/clock/actions';
import { placeAt } from '@timesheet/core/clock/local-entry';
import { toTypedTimes } from '@timesheet/core/entries/form-times';
import { overlaps } from '@timesheet/core/time/instants';
import { spanAt } from '@timesheet/core/time/zones';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import * as v from 'valibot';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { TextField, TimeOfDay } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { toast } from '../../ui/toast';
import { useClockSites } from '../clock/use-clock-sites';
import { TimesFields, TimesForm } from '../entries/TimesFields';
import { useHoursText } from './text';

const Claim = v.object({ ...TimesForm.entries, clockOut: TimeOfDay, siteId: Id, note: Reason });

interface ClaimDialogProps {
  plan: ClockPlan;
  /** A past shift with no entry, to start from. */
  missed: Shift | undefined;
  save: (action: ClockAction) => Promise<void>;
  onClose: () => void;
}

export function ClaimDialog({ plan, missed, save, onClose }: ClaimDialogProps): ReactNode {
  const t = useHoursText();
  const { company } = useSession();
  const blank = { date: useToday(), clockIn: '', clockOut: '' };
  const sites = useClockSites();
  const [site, setSite] = useState(sites.find(missed?.siteId ?? plan.sites[0]?.id ?? null));
  const times = missed
    ? toTypedTimes({ clockIn: missed.start, clockOut: missed.end }, missed.timeZone)
    : blank;
  const form = useSchemaForm(Claim, {
    ...times,
    clockOut: times.clockOut ?? '',
    breakMin: missed?.breakMin ?? 0,
    siteId: site?.id ?? '',
    note: '',
  });

  async function claim({
    date,
    clockIn,
    clockOut,
    breakMin,
    note,
  }: v.InferOutput<typeof Claim>): Promise<void> {
    if (!site) throw new ApiError('required', { field: 'siteId' });
    const span = spanAt(date, clockIn, clockOut, site.timeZone);
    const shift = plan.shifts.find(
      (planned) => planned.siteId === site.id && overlaps(planned, span),
    );
    await save({ type: 'claim', place: placeAt(site, shift ?? null), span, breakMin, note });
    toast(t('claimed'));
  }

  return (
    <FormDialog
      title={t('claim')}
      subtitle={t('claimHint')}
      form={form}
      submitLabel={t('claimSend')}
      onSubmit={claim}
      onClose={onClose}
    >
      <SelectField
        {...sites.source}
        control={form.control}
        name="siteId"
        label={t('site')}
        known={site && [{ value: site.id, label: site.name }]}
        onChange={(id) => setSite(sites.find(id) ?? site)}
      />
      <FormProvider {...form}>
        <TimesFields zone={site?.timeZone ?? company.timeZone} />
      </FormProvider>
      <TextField control={form.control} name="note" label={t('claimReason')} />
    </FormDialog>
  );
}
