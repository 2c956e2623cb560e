import { planRoutes } from '@timesheet/core/api/plan';
import { addDays, covers, weekOf } from '@timesheet/core/time/dates';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../api/queries';
import { useSession } from '../../../session/session';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Field, FieldRow } from '../../../ui/form/Field';
import { PeriodStepper } from '../../../ui/PeriodStepper';
import { toastError } from '../../../ui/toast';
import type { BoardDialogProps } from '../props';
import { OutcomePreview } from './OutcomePreview';
import { useEditorText } from './text';

export function CopyWeekDialog({
  model: { view, board },
  writer,
  actions,
  onClose,
}: BoardDialogProps): ReactNode {
  const t = useEditorText();
  const { weekStartsOn } = useSession().company;
  const shown = weekOf(view.date, weekStartsOn);
  // A week that is planned is copied onward. One that is still empty is filled from the week before.
  const isPlanned = board.shifts.some(
    ({ workDate, siteId, userId }) =>
      userId && covers(shown, workDate) && siteId === (view.siteId ?? siteId),
  );
  const [source, setSource] = useState(
    isPlanned ? shown : weekOf(addDays(shown.from, -1), weekStartsOn),
  );
  const [target, setTarget] = useState(weekOf(addDays(source.to, 1), weekStartsOn));
  const [isCopying, setCopying] = useState(false);
  const body = { from: source.from, to: target.from, siteId: view.siteId };
  const preview = useApiQuery(
    planRoutes.copyWeek,
    { body: { ...body, preview: true } },
    { persist: false, enabled: !isCopying },
  );
  const count = preview.data?.count ?? 0;

  async function copy(): Promise<void> {
    setCopying(true);
    try {
      actions.report(await writer.bulk((call) => call(planRoutes.copyWeek, { body })));
      onClose();
      if (!covers(target, view.date)) view.change({ date: target.from });
    } catch (error) {
      toastError(error);
      setCopying(false);
    }
  }

  return (
    <Dialog
      title={t('copyWeek')}
      subtitle={board.sites.find(({ id }) => id === view.siteId)?.name}
      onClose={onClose}
      footer={
        <Button
          label={t('copy', { count })}
          variant="primary"
          disabled={count === 0}
          loading={isCopying}
          onPress={() => void copy()}
        />
      }
    >
      <FieldRow stackOnPhone>
        <View role="group" aria-label={t('source')}>
          <Field label={t('source')}>
            <PeriodStepper unit="week" value={source} onChange={setSource} />
          </Field>
        </View>
        <View role="group" aria-label={t('target')}>
          <Field label={t('target')}>
            <PeriodStepper unit="week" value={target} onChange={setTarget} />
          </Field>
        </View>
      </FieldRow>
      <OutcomePreview query={preview} />
    </Dialog>
  );
}
