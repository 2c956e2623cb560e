import type { Invite } from '@timesheet/core/api/people';
import { useState, type ReactNode } from 'react';
import { toast } from '../../ui/toast';
import { InviteDialog } from './InviteDialogs';
import { useInviteText } from './invite-text';

/** Says that an invite was mailed, or else opens it to be handed over. Render the dialog. */
export function useInviteOutcome(): [dialog: ReactNode, show: (invite: Invite) => void] {
  const t = useInviteText();
  const [open, setOpen] = useState<Invite>();
  function show(invite: Invite): void {
    const showCode = { label: t('showCode'), onPress: () => setOpen(invite) };
    if (invite.mailed) toast(t('sent', { email: invite.user.email ?? '' }), showCode);
    else setOpen(invite);
  }
  return [open && <InviteDialog invite={open} onClose={() => setOpen(undefined)} />, show];
}
