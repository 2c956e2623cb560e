import { useMutation } from '@tanstack/react-query';
import { entryRoutes, type Correction, type Entry } from '@timesheet/core/api/entries';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { useEntriesText } from './text';
import { useProposalText } from './use-proposal-text';

interface ProposedTimesProps {
  entry: Entry;
  /** Replaces the request to the server, for example to queue the correction in the outbox. */
  saveCorrection?: (correction: Correction) => Promise<unknown>;
}

/** The times that came with a rejection. Accepting them is an ordinary correction. */
export function ProposedTimes({ entry, saveCorrection }: ProposedTimesProps): ReactNode {
  const t = useEntriesText();
  const proposalText = useProposalText();
  const { user } = useSession();
  const correct = useApiMutation(entryRoutes.correct);
  const accept = useMutation({
    networkMode: 'always',
    mutationFn: (body: Correction) =>
      saveCorrection
        ? saveCorrection(body)
        : correct.mutateAsync({ params: { id: entry.id }, body }),
    // The toast says "sent", which `saveCorrection` does not guarantee.
    onSuccess: saveCorrection ? undefined : () => toast(t('accepted')),
    onError: toastError,
  });
  const { version, proposal } = entry;
  if (!proposal) return null;

  const mayAccept = !entry.locked && (entry.userId === user.id || hasRole(user, PLANNERS));
  const body = { ...proposal, version, reason: t('acceptedReason') };
  return (
    <Stack gap="sm">
      <Text variant="label" tabular>
        {proposalText(proposal, entry.timeZone)}
      </Text>
      {mayAccept && (
        <Button
          variant="successOutline"
          icon={Check}
          label={t('accept')}
          loading={accept.isPending}
          onPress={() => accept.mutate(body)}
        />
      )}
    </Stack>
  );
}
