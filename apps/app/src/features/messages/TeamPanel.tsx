import { messageRoutes, type ThreadDetail } from '@timesheet/core/api/messages';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { DetailPanel } from '../../ui/DetailPanel';
import { Row, Stack } from '../../ui/Layout';
import { fold } from '../../ui/OptionList';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { TeamDialog } from './TeamDialog';
import { useMessagesText } from './text';

/** A team can have thousands of members: the rest are reached by searching. */
const MAX_VISIBLE_MEMBERS = 50;

interface TeamPanelProps {
  team: ThreadDetail;
  onClose: () => void;
  onLeft: () => void;
}

export function TeamPanel({ team, onClose, onLeft }: TeamPanelProps): ReactNode {
  const t = useMessagesText();
  const [editing, setEditing] = useState(false);
  const [search, setSearch] = useState('');
  const matches = team.members.filter(({ name }) => fold(name).includes(fold(search.trim())));
  const leave = useApiMutation(messageRoutes.leaveTeam, { onSuccess: onLeft, onError: toastError });

  async function askToLeave(): Promise<void> {
    const message = t('leaveQuestion', { title: team.title });
    if (await confirm({ title: t('leave'), message, confirmLabel: t('leave'), danger: true })) {
      leave.mutate({ params: team });
    }
  }

  const footer = (
    <>
      <Button
        variant="dangerOutline"
        label={t('leave')}
        loading={leave.isPending}
        onPress={() => void askToLeave()}
      />
      {team.editable && <Button label={t('editTeam')} onPress={() => setEditing(true)} />}
    </>
  );
  return (
    <DetailPanel
      title={t('memberCount', { count: team.members.length })}
      onClose={onClose}
      footer={footer}
    >
      {team.members.length > MAX_VISIBLE_MEMBERS && (
        <SearchField wide value={search} onChange={setSearch} />
      )}
      <Stack>
        {matches.slice(0, MAX_VISIBLE_MEMBERS).map(({ id, name }) => (
          <Row key={id}>
            <Avatar name={name} />
            <Text grow>{name}</Text>
          </Row>
        ))}
        {matches.length === 0 && <Text tone="muted">{t('noMatch')}</Text>}
        {matches.length > MAX_VISIBLE_MEMBERS && (
          <Text tone="muted">
            {t('moreMembers', { count: matches.length - MAX_VISIBLE_MEMBERS })}
          </Text>
        )}
      </Stack>
      {editing && <TeamDialog team={team} onClose={() => setEditing(false)} />}
    </DetailPanel>
  );
}
