import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  decisionRoutes,
  MAX_DECISIONS,
  type BulkOutcome,
  type SeenEntry,
} from '@timesheet/core/api/decisions';
import { entryRoutes, type Entry, type EntryFilter } from '@timesheet/core/api/entries';
import { requireNetwork } from '../../api/mutations';
import { readAll } from '../../api/queries';
import { refreshTopics } from '../../api/query-keys';
import { useApiClient } from '../../api/use-api';
import { useErrorText } from '../../i18n/error-text';
import { toast, toastError } from '../../ui/toast';
import { useDecisionText } from './decision-text';

export interface CleanEntries {
  filter: EntryFilter;
  /** How many there are, on screen or not. */
  count: number;
  /** The entries on screen, which are validated only as they were seen. */
  shown: Entry[];
}

async function inBatches(
  entries: SeenEntry[],
  send: (batch: SeenEntry[]) => Promise<BulkOutcome>,
): Promise<BulkOutcome> {
  const outcome: BulkOutcome = { done: [], skipped: [] };
  for (let start = 0; start < entries.length; start += MAX_DECISIONS) {
    const batch = entries.slice(start, start + MAX_DECISIONS);
    const { done, skipped } = await send(batch.map(({ id, version }) => ({ id, version })));
    outcome.done.push(...done);
    outcome.skipped.push(...skipped);
  }
  return outcome;
}

interface BulkValidation {
  /** Validates every submitted entry that matches `clean.filter` and has no flag. */
  validateClean: (clean: CleanEntries) => void;
  /** Validates exactly `entries`, at their displayed versions, flagged or not. */
  validateEntries: (entries: Entry[]) => void;
  isPending: boolean;
}

/** Validates entries in batches, then shows a toast with the outcome and Undo. */
export function useBulkValidation(): BulkValidation {
  const t = useDecisionText();
  const errorText = useErrorText();
  const call = useApiClient();
  const client = useQueryClient();
  const behaviour = {
    networkMode: 'always',
    onMutate: requireNetwork,
    onError: toastError,
    onSettled: () => void refreshTopics(client, ['entries']),
  } as const;

  const report = (deed: 'validated' | 'reopened', { done, skipped }: BulkOutcome): string =>
    [
      t(deed, { count: done.length }),
      skipped[0] && t('skipped', { count: skipped.length, why: errorText(skipped[0].problem) }),
    ]
      .join(' ')
      .trim();

  const undo = useMutation({
    ...behaviour,
    mutationFn: (done: SeenEntry[]) =>
      inBatches(done, (entries) => call(decisionRoutes.reopenMany, { body: { entries } })),
    onSuccess: (outcome) => toast(report('reopened', outcome)),
  });

  async function gather({ filter, count, shown }: CleanEntries): Promise<SeenEntry[]> {
    const seen = shown.filter(({ status, flags }) => status === 'submitted' && flags.length === 0);
    if (seen.length >= count) return seen;
    const query = { ...filter, status: 'submitted', flagged: false } as const;
    const asSeen = new Map(seen.map((entry) => [entry.id, entry]));
    return (await readAll(call, entryRoutes.list, { query })).map(
      (entry) => asSeen.get(entry.id) ?? entry,
    );
  }

  function sendValidation(
    seen: SeenEntry[],
    options: { onlyUnflagged: boolean },
  ): Promise<BulkOutcome> {
    return inBatches(seen, (entries) =>
      call(decisionRoutes.validateMany, { body: { entries, ...options } }),
    );
  }

  const { mutate, isPending } = useMutation({
    ...behaviour,
    mutationFn: (send: () => Promise<BulkOutcome>) => send(),
    onSuccess(outcome) {
      const offer = { label: t('undo'), onPress: () => undo.mutate(outcome.done) };
      toast(report('validated', outcome), outcome.done.length > 0 ? offer : undefined);
    },
  });
  return {
    validateClean: (clean) =>
      mutate(async () => sendValidation(await gather(clean), { onlyUnflagged: true })),
    validateEntries: (entries) => mutate(() => sendValidation(entries, { onlyUnflagged: false })),
    isPending,
  };
}
