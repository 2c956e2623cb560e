import { peopleRoutes, type Person } from '@timesheet/core/api/people';
import { securityRoutes } from '@timesheet/core/api/security';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { ButtonRow } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { toast, toastError } from '../../ui/toast';
import { AccessChip } from './AccessChip';
import { useInviteText } from './invite-text';
import { usePeopleText } from './text';
import { useInviteOutcome } from './use-invite-outcome';

function InviteButton({ id, name, inviteState }: Person): ReactNode {
  const t = useInviteText();
  const [dialog, show] = useInviteOutcome();
  const invite = useApiMutation(peopleRoutes.inviteAgain, { onSuccess: show, onError: toastError });
  const label = t(inviteState === 'not_invited' ? 'invite' : 'again');

  async function issue(): Promise<void> {
    const question = {
      title: label,
      message: t('againMessage', { name }),
      confirmLabel: t('invite'),
    };
    if (inviteState !== 'joined' || (await confirm(question))) invite.mutate({ params: { id } });
  }
  return (
    <>
      <Button icon={Send} label={label} loading={invite.isPending} onPress={() => void issue()} />
      {dialog}
    </>
  );
}

function RescueButton({
  person,
  action,
}: {
  person: Person;
  action: 'signOut' | 'resetTwoStep';
}): ReactNode {
  const t = usePeopleText();
  const route = action === 'signOut' ? securityRoutes.signOutPerson : securityRoutes.resetTwoStep;
  const rescue = useApiMutation(route, { onSuccess: () => toast(t('done')), onError: toastError });
  const label = t(action);

  async function ask(): Promise<void> {
    const message = t(`${action}Message`, { name: person.name });
    if (await confirm({ title: label, message, confirmLabel: label, danger: true }))
      rescue.mutate({ params: { id: person.id } });
  }
  return <Button label={label} loading={rescue.isPending} onPress={() => void ask()} />;
}

function ActiveButton({ id, name, active }: Person): ReactNode {
  const t = usePeopleText();
  const update = useApiMutation(peopleRoutes.update, { onError: toastError });

  async function toggle(): Promise<void> {
    const question = {
      title: t('deactivateTitle', { name }),
      message: t('deactivateMessage'),
      confirmLabel: t('deactivate'),
      danger: true,
    };
    if (!active || (await confirm(question)))
      update.mutate({ params: { id }, body: { active: !active } });
  }
  return (
    <Button
      variant={active ? 'dangerOutline' : 'secondary'}
      label={t(active ? 'deactivate' : 'reactivate')}
      loading={update.isPending}
      onPress={() => void toggle()}
    />
  );
}

/** An admin's ways to let a person in, and to shut them out. */
export function AccessCard({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const { user, service } = useSession();
  const isOther = person.active && person.id !== user.id;
  const hasJoined = person.inviteState === 'joined';
  const resetsByMail = hasJoined && Boolean(person.email) && service.mailEnabled;
  return (
    <Card title={t('access')} action={<AccessChip person={person} />}>
      {person.twoStepEnabled && <Fact label={t('twoStep')}>{t('on')}</Fact>}
      <ButtonRow>
        {isOther && !resetsByMail && <InviteButton {...person} />}
        {isOther && hasJoined && <RescueButton person={person} action="signOut" />}
        {isOther && person.twoStepEnabled && <RescueButton person={person} action="resetTwoStep" />}
        <ActiveButton {...person} />
      </ButtonRow>
    </Card>
  );
}
