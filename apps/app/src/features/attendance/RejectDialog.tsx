import type { Entry } from '@timesheet/core/api/entries';
import { Reason } from '@timesheet/core/api/fields';
import { fromTypedTimes, toTypedTimes } from '@timesheet/core/entries/form-times';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import * as v from 'valibot';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/Layout';
import { Switch } from '../../ui/Toggles';
import { useEntriesText } from '../entries/text';
import { TimesFields, TimesForm } from '../entries/TimesFields';
import { useDecisionText } from './decision-text';
import { useDecisions } from './use-decisions';

const RejectionForm = v.object({ ...TimesForm.entries, reason: Reason });

const PRESETS = [
  { reason: 'cameLater', isAboutTimes: true },
  { reason: 'leftEarlier', isAboutTimes: true },
  { reason: 'longerBreak', isAboutTimes: true },
  { reason: 'absent', isAboutTimes: false },
  { reason: 'duplicate', isAboutTimes: false },
] as const;

export function RejectDialog({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const t = useDecisionText();
  const words = useEntriesText();
  const format = useFormat();
  const { reject } = useDecisions();
  const [proposes, setProposes] = useState(false);
  const { timeZone } = entry;
  const asPunched = { ...toTypedTimes(entry, timeZone), breakMin: entry.breakMin };
  const form = useSchemaForm(RejectionForm, { ...asPunched, reason: '' });

  function propose(isOn: boolean): void {
    setProposes(isOn);
    if (!isOn) form.reset({ ...form.getValues(), ...asPunched }, { keepDefaultValues: true });
  }

  function save({
    reason,
    breakMin,
    ...typed
  }: v.InferOutput<typeof RejectionForm>): Promise<unknown> {
    const { clockIn, clockOut } = fromTypedTimes(typed, timeZone, entry);
    const differs =
      clockIn !== entry.clockIn || clockOut !== entry.clockOut || breakMin !== entry.breakMin;
    return reject(entry, {
      reason,
      proposal: differs && clockOut ? { clockIn, clockOut, breakMin } : undefined,
    });
  }

  return (
    <FormDialog
      title={t('rejectTitle')}
      subtitle={[
        entry.userName,
        format.date(entry.workDate),
        format.timeRange(entry.clockIn, entry.clockOut, timeZone),
      ].join(' · ')}
      form={form}
      submitLabel={t('reject')}
      submitVariant="danger"
      onSubmit={save}
      onClose={onClose}
    >
      <Row wrap>
        {PRESETS.map(({ reason, isAboutTimes }) => (
          <Button
            key={reason}
            size="small"
            label={t(reason)}
            onPress={() => {
              propose(isAboutTimes);
              form.setValue('reason', t(reason), { shouldDirty: true, shouldValidate: true });
            }}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label={words('reason')}
        hint={t('rejectHint')}
      />
      <Switch label={t('propose')} checked={proposes} onChange={propose} />
      {proposes && (
        <FormProvider {...form}>
          <TimesFields zone={timeZone} punched={entry} />
        </FormProvider>
      )}
    </FormDialog>
  );
}
