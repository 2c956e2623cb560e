import { entryRoutes, type Entry } from '@timesheet/core/api/entries';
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

/** The times that came with a rejection. Accepting them is an ordinary correction. */
export function ProposedTimes({ entry }: { entry: Entry }): ReactNode {
  const t = useEntriesText();
  const proposalText = useProposalText();
  const { user } = useSession();
  const correct = useApiMutation(entryRoutes.correct, {
    onSuccess: () => toast(t('accepted')),
    onError: toastError,
  });
  const { id, version, proposal } = entry;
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
          loading={correct.isPending}
          onPress={() => correct.mutate({ params: { id }, body })}
        />
      )}
    </Stack>
  );
}
