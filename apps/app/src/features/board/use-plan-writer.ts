import { useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@timesheet/core/api/error';
import { planRoutes, type Outcome, type ShiftEdit } from '@timesheet/core/api/plan';
import type { CallApi } from '@timesheet/core/api/route';
import { afterUndo } from '@timesheet/core/shifts/edits';
import { useRef, useState } from 'react';
import { requireNetwork } from '../../api/mutations';
import { refreshTopics } from '../../api/query-keys';
import { useApiClient } from '../../api/use-api';

export interface PlanWriter {
  /** Draft edits that the board has not yet read back from the server. */
  unconfirmed: ShiftEdit[];
  /** Shows at once. Of several edits, those that break a rule are skipped. */
  draft: (edits: ShiftEdit[]) => Promise<Outcome>;
  /** Runs a bulk action that makes drafts, and keeps its undo. */
  bulk: (action: (call: CallApi) => Promise<Outcome>) => Promise<Outcome>;
  /** Runs an action that tells staff, after which nothing can be undone. */
  publish: <Result>(action: (call: CallApi) => Promise<Result>) => Promise<Result>;
  canUndo: boolean;
  /** False when there was nothing to undo. */
  undo: () => Promise<boolean>;
}

/** Sends a planner's writes one after another, since each counts on the versions that the last one made. */
export function usePlanWriter(): PlanWriter {
  const call = useApiClient();
  const client = useQueryClient();
  const queue = useRef<Promise<unknown>>(Promise.resolve());
  const undos = useRef<ShiftEdit[][]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<ShiftEdit[]>([]);

  function enqueue<Result>(write: () => Promise<Result>, onReadBack?: () => void): Promise<Result> {
    const written = queue.current.then(requireNetwork).then(write);
    queue.current = written
      .catch(() => undefined)
      .then(() => {
        setCanUndo(undos.current.length > 0);
        void refreshTopics(client, ['shifts']).then(onReadBack);
      });
    return written;
  }

  async function keepUndo(action: Promise<Outcome>): Promise<Outcome> {
    const outcome = await action;
    if (outcome.undo.length > 0) undos.current.push(outcome.undo);
    return outcome;
  }

  /** Shows edits until the function that it returns is called. */
  function show(edits: ShiftEdit[]): () => void {
    const own = new Set(edits);
    setUnconfirmed((shown) => [...shown, ...edits]);
    return () => setUnconfirmed((shown) => shown.filter((edit) => !own.has(edit)));
  }

  return {
    unconfirmed,
    canUndo,
    bulk: (action) => enqueue(() => keepUndo(action(call))),
    draft(edits) {
      const hide = show(edits);
      const body = { edits, skipRefused: edits.length > 1 };
      const saved = enqueue(() => keepUndo(call(planRoutes.edit, { body })), hide);
      saved.catch(hide);
      return saved;
    },
    publish: (action) =>
      enqueue(async () => {
        const result = await action(call);
        undos.current = [];
        return result;
      }),
    undo() {
      let hide: (() => void) | undefined;
      async function undoLast(): Promise<boolean> {
        const edits = undos.current.at(-1);
        if (!edits) return false;
        hide = show(edits);
        try {
          await call(planRoutes.edit, { body: { edits } });
          undos.current = afterUndo(undos.current);
          return true;
        } catch (error) {
          hide();
          // An undo that the server refuses will never apply, and would block the older ones.
          if (error instanceof ApiError && error.status < 500) undos.current.pop();
          throw error;
        }
      }
      return enqueue(undoLast, () => hide?.());
    },
  };
}
