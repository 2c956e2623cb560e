import { absenceRoutes, type Absence } from '@timesheet/core/api/absences';
import { mayDecideLeave } from '@timesheet/core/shifts/absences';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/Layout';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { useAbsenceText } from './text';

function DeclineDialog({ absence, onClose }: { absence: Absence; onClose: () => void }): ReactNode {
  const t = useAbsenceText();
  const form = useSchemaForm(absenceRoutes.decline.body, { reason: '' });
  const decline = useApiMutation(absenceRoutes.decline);
  return (
    <FormDialog
      title={t('decline')}
      subtitle={`${absence.userName} · ${useFormat().range(absence)}`}
      size="small"
      form={form}
      submitLabel={t('decline')}
      submitVariant="danger"
      onSubmit={(body) => decline.mutateAsync({ params: { id: absence.id }, body })}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('reason')} autoFocus />
    </FormDialog>
  );
}

export function AbsenceActions({ absence }: { absence: Absence }): ReactNode {
  const t = useAbsenceText();
  const format = useFormat();
  const { user } = useSession();
  const { isPhone } = useTheme();
  const [isDeclining, setDeclining] = useState(false);
  const approve = useApiMutation(absenceRoutes.approve, { onError: toastError });
  const cancel = useApiMutation(absenceRoutes.cancel, { onError: toastError });
  const input = { params: { id: absence.id } };
  const decides = mayDecideLeave(user, absence.userId);

  async function cancelApproved(): Promise<void> {
    const message = `${absence.userName} · ${format.range(absence)}`;
    if (
      await confirm({
        title: t('cancelTitle'),
        message,
        confirmLabel: t('cancel'),
        cancelLabel: t('keep'),
        danger: true,
      })
    )
      cancel.mutate(input);
  }

  if (absence.status === 'approved')
    return (
      decides && (
        <Button
          label={t('cancel')}
          loading={cancel.isPending}
          onPress={() => void cancelApproved()}
        />
      )
    );
  if (absence.status !== 'requested') return null;
  if (!decides)
    return (
      absence.userId === user.id && (
        <Button
          label={t('withdraw')}
          loading={cancel.isPending}
          onPress={() => cancel.mutate(input)}
        />
      )
    );
  return (
    <Row>
      <Button label={t('decline')} onPress={() => setDeclining(true)} />
      <Button
        label={t('approve')}
        icon={Check}
        variant="successOutline"
        grow={isPhone}
        loading={approve.isPending}
        onPress={() => approve.mutate(input)}
      />
      {isDeclining && <DeclineDialog absence={absence} onClose={() => setDeclining(false)} />}
    </Row>
  );
}
