import type { ReactNode } from 'react';
import { usePrefetchThreads } from './features/messages/use-prefetch-threads';
import { useMessageAlerts } from './features/messages/use-unread';
import { Reminders } from './features/reminders/Reminders';
import { useLiveUpdates } from './live/use-live-updates';
import { useLanguageUpload } from './preferences/use-language-upload';
import { useBeforeSignOut, useSession } from './session/session';
import { useOutbox } from './sync/hooks';
import { OutboxProvider } from './sync/OutboxProvider';

function BackgroundWork(): null {
  useLiveUpdates();
  useMessageAlerts();
  usePrefetchThreads();
  useLanguageUpload();
  useBeforeSignOut(useOutbox().flush);
  return null;
}

/** What runs for as long as someone is signed in, whichever screen they are on. */
export function SignedInServices({ children }: { children: ReactNode }): ReactNode {
  return (
    <OutboxProvider actorId={useSession().user.id}>
      <BackgroundWork />
      <Reminders>{children}</Reminders>
    </OutboxProvider>
  );
}
