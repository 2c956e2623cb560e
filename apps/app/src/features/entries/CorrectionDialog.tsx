import { entryRoutes, type Correction, type Entry } from '@timesheet/core/api/entries';
import { Reason } from '@timesheet/core/api/fields';
import { fromTypedTimes, toTypedTimes } from '@timesheet/core/entries/form-times';
import { workedTime } from '@timesheet/core/entries/worked-time';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { NetworkError } from '../../api/client';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { PlaceFields, PlaceForm, useSiteZone } from './PlaceFields';
import { useEntriesText } from './text';
import { TimesFields, TimesForm } from './TimesFields';

const CorrectionForm = v.object({ ...TimesForm.entries, ...PlaceForm.entries, reason: Reason });

/** An open entry has counted no break yet: offer the punched ones, else the planned one. */
function likelyBreakMin(entry: Entry): number {
  if (entry.clockOut || entry.breakSource === 'corrected') return entry.breakMin;
  const lastReturn = entry.breaks.findLast(({ end }) => end !== null)?.end;
  return lastReturn
    ? workedTime({ ...entry, clockOut: lastReturn }).breakMin
    : (entry.plan?.breakMin ?? 0);
}

interface CorrectionDialogProps {
  entry: Entry;
  /** Replaces the request to the server, for example to queue the correction in the outbox. */
  saveCorrection?: (correction: Correction) => Promise<unknown>;
  onClose: () => void;
}

/** A manager corrects or closes an entry, or a worker fixes a rejected one and resubmits it. */
export function CorrectionDialog({
  entry: latest,
  saveCorrection,
  onClose,
}: CorrectionDialogProps): ReactNode {
  const t = useEntriesText();
  const format = useFormat();
  const { user } = useSession();
  // The correction names the version that the form was filled from.
  const [entry] = useState(latest);
  const correct = useApiMutation(entryRoutes.correct);
  const form = useSchemaForm(CorrectionForm, {
    ...toTypedTimes(entry, entry.timeZone),
    breakMin: likelyBreakMin(entry),
    siteId: entry.siteId,
    missionId: entry.missionId,
    reason: '',
  });
  const zone = useSiteZone(useWatch({ control: form.control, name: 'siteId' }), entry);
  const isResubmission = entry.userId === user.id && entry.status === 'rejected';
  const managersTitle = entry.clockOut ? 'correctTitle' : 'closeTitle';

  function save({
    breakMin,
    siteId,
    missionId,
    reason,
    ...typed
  }: v.InferOutput<typeof CorrectionForm>): Promise<unknown> {
    if (!zone) throw new NetworkError('unreachable');
    const { clockIn, clockOut } = fromTypedTimes(typed, zone, entry);
    const isRetimed =
      clockIn !== entry.clockIn || clockOut !== entry.clockOut || breakMin !== entry.breakMin;
    const end = clockOut && isRetimed ? { clockOut, breakMin } : {};
    const body = { version: entry.version, reason, siteId, missionId, clockIn, ...end };
    return saveCorrection
      ? saveCorrection(body)
      : correct.mutateAsync({ params: { id: entry.id }, body });
  }

  return (
    <FormDialog
      title={t(isResubmission ? 'resubmitTitle' : managersTitle)}
      subtitle={`${entry.userName} · ${format.date(entry.workDate)}`}
      form={form}
      submitLabel={isResubmission ? t('resubmit') : undefined}
      onSubmit={save}
      onClose={onClose}
    >
      {entry.rejectReason !== null && (
        <Banner title={entry.deciderName ?? undefined} message={entry.rejectReason} />
      )}
      <FormProvider {...form}>
        <TimesFields zone={zone ?? entry.timeZone} punched={entry} />
        <PlaceFields entry={entry} />
      </FormProvider>
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t(hasRole(user, PLANNERS) ? 'reasonHint' : 'ownReasonHint')}
      />
    </FormDialog>
  );
}
