import { messageRoutes, type Team, type ThreadDetail } from '@timesheet/core/api/messages';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useGo } from '../../navigation/hooks';
import { FormDialog } from '../../ui/form/FormDialog';
import { MultiSelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import type { Option } from '../../ui/OptionList';
import { useSearchedOptions } from '../../ui/use-searched-options';
import { useMessagesText } from './text';

const toOption = ({ id, name }: { id: string; name: string }): Option => ({
  value: id,
  label: name,
});

export function TeamDialog({
  team,
  onClose,
}: {
  team?: ThreadDetail;
  onClose: () => void;
}): ReactNode {
  const t = useMessagesText();
  const go = useGo();
  const create = useApiMutation(messageRoutes.createTeam);
  const update = useApiMutation(messageRoutes.updateTeam);
  const staff = useSearchedOptions(messageRoutes.contacts, { staff: true }, toOption);
  const form = useSchemaForm(messageRoutes.createTeam.body, {
    title: team?.title ?? '',
    memberIds: team?.members.map(({ id }) => id) ?? [],
  });

  async function save(body: Team): Promise<void> {
    const { id } = await (team
      ? update.mutateAsync({ params: team, body })
      : create.mutateAsync({ body }));
    go('messages', { thread: id });
  }

  return (
    <FormDialog
      title={t(team ? 'editTeam' : 'newTeam')}
      submitLabel={team ? undefined : t('createTeam')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('teamName')} autoFocus />
      <MultiSelectField
        {...staff}
        control={form.control}
        name="memberIds"
        label={t('members')}
        hint={t('teamHint')}
        known={team?.members.map(toOption)}
      />
    </FormDialog>
  );
}
