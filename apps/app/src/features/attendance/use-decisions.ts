import { decisionRoutes } from '@timesheet/core/api/decisions';
import type { Entry } from '@timesheet/core/api/entries';
import type { Proposal } from '@timesheet/core/api/entry-events';
import { hasRole, PLANNERS, VALIDATORS } from '@timesheet/core/roles';
import { createContext, use, useState } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { toast, toastError } from '../../ui/toast';
import { useDecisionText } from './decision-text';

export type Question = 'reject' | 'correct' | 'keep';

export interface Decisions {
  rightsOn: (entry: Entry) => Record<'decide' | 'reopen' | 'correct' | 'keep', boolean>;
  validate: (entry: Entry) => void;
  reopen: (entry: Entry) => void;
  reject: (entry: Entry, why: { reason: string; proposal?: Proposal }) => Promise<unknown>;
  /** From the press until the entry's new version shows. */
  isBusy: (entry: Entry) => boolean;
  /** Opens the dialog of a decision that needs words. */
  ask: (question: Question, entry: Entry) => void;
  isAsking: boolean;
}

export const DecisionsContext = createContext<Decisions | null>(null);

export function useDecisions(): Decisions {
  const decisions = use(DecisionsContext);
  if (!decisions) throw new Error('Decisions are used outside <DecisionsProvider>');
  return decisions;
}

const keyOf = ({ id, version }: Entry): string => `${id} ${version}`;

export function useDecisionCalls(
  onDecided?: (entry: Entry) => void,
): Omit<Decisions, 'ask' | 'isAsking'> {
  const t = useDecisionText();
  const format = useFormat();
  const { user } = useSession();
  const [busy, setBusy] = useState<readonly string[]>([]);
  const validation = useApiMutation(decisionRoutes.validate);
  const rejection = useApiMutation(decisionRoutes.reject);
  const reopening = useApiMutation(decisionRoutes.reopen);

  function send(
    call: typeof validation.mutateAsync,
    entry: Entry,
    then: (next: Entry) => void,
  ): void {
    setBusy((keys) => [...keys, keyOf(entry)]);
    call({ params: { id: entry.id }, body: { version: entry.version } }).then(
      then,
      (error: unknown) => {
        setBusy((keys) => keys.filter((key) => key !== keyOf(entry)));
        toastError(error);
      },
    );
  }
  const reopen = (entry: Entry): void =>
    send(reopening.mutateAsync, entry, () => toast(t('reopened', { count: 1 })));

  function announce(message: 'validatedOne' | 'rejectedOne', entry: Entry): void {
    const words = t(message, { name: entry.userName, hours: format.hours(entry.workedMin) });
    toast(words, { label: t('undo'), onPress: () => reopen(entry) });
    onDecided?.(entry);
  }

  return {
    reopen,
    isBusy: (entry) => busy.includes(keyOf(entry)),
    validate: (entry) =>
      send(validation.mutateAsync, entry, (next) => announce('validatedOne', next)),
    reject: async ({ id, version }, why) =>
      announce(
        'rejectedOne',
        await rejection.mutateAsync({ params: { id }, body: { version, ...why } }),
      ),
    rightsOn({ status, locked, userId, siteId, flags }) {
      const isTheirSite = user.siteIds?.includes(siteId) ?? true;
      const validates = isTheirSite && !locked && hasRole(user, VALIDATORS);
      const plans = isTheirSite && hasRole(user, PLANNERS);
      return {
        decide:
          validates && status === 'submitted' && (userId !== user.id || user.role === 'admin'),
        reopen: validates && (status === 'validated' || status === 'rejected'),
        correct: (plans && !locked && status !== 'validated') || (plans && status === 'open'),
        keep: plans && flags.includes('conflict'),
      };
    },
  };
}
