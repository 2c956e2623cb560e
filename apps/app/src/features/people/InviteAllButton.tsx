import { peopleRoutes } from '@timesheet/core/api/people';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Button, type ButtonProps } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { toast, toastError } from '../../ui/toast';
import { InvitePileDialog } from './InviteDialogs';
import { useInviteText } from './invite-text';

/** For those never invited; when there are none, for those who have not joined; else not shown. */
export function InviteAllButton({ iconOnly }: Pick<ButtonProps, 'iconOnly'>): ReactNode {
  const t = useInviteText();
  const { notInvited = 0, awaited = 0 } = useApiQuery(peopleRoutes.headcount).data ?? {};
  const isFirstTime = notInvited > 0;
  const count = isFirstTime ? notInvited : awaited;
  const inviteAll = useApiMutation(
    isFirstTime ? peopleRoutes.inviteAll : peopleRoutes.inviteAllAgain,
    {
      onError: toastError,
      onSuccess: ({ mailed }) => mailed > 0 && toast(t('sentAll', { count: mailed })),
    },
  );
  const toHandOver = inviteAll.data?.toHandOver ?? [];

  async function ask(): Promise<void> {
    const message = t(isFirstTime ? 'allMessage' : 'allAgainMessage');
    if (await confirm({ title: t('allTitle', { count }), message, confirmLabel: t('invite') }))
      inviteAll.mutate({});
  }

  return (
    <>
      {count > 0 && (
        <Button
          iconOnly={iconOnly}
          icon={Send}
          label={t(isFirstTime ? 'all' : 'allAgain', { count })}
          loading={inviteAll.isPending}
          onPress={() => void ask()}
        />
      )}
      {toHandOver.length > 0 && <InvitePileDialog invites={toHandOver} onClose={inviteAll.reset} />}
    </>
  );
}
