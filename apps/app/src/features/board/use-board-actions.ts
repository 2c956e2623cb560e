import type { BoardSite } from '@timesheet/core/api/board';
import {
  planRoutes,
  type Outcome,
  type PlanShift,
  type ShiftEdit,
  type ShiftValues,
  type Skipped,
} from '@timesheet/core/api/plan';
import {
  asPublished,
  editOf,
  isInPlan,
  isUnpublished,
  sameValues,
} from '@timesheet/core/shifts/edits';
import type { Move } from '@timesheet/core/shifts/placing';
import type { LocalDate } from '@timesheet/core/time/dates';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform';
import { toast, toastError } from '../../ui/toast';
import { useBoardText } from './text';
import type { Tile } from './tiles';
import type { PlanWriter } from './use-plan-writer';

export interface NewShiftPlace extends Omit<Move, 'days'> {
  date: LocalDate;
}

export type OpenDialog =
  | { kind: 'add'; place: NewShiftPlace }
  | { kind: 'edit' | 'repeat' | 'duplicate' | 'candidates'; tile: Tile }
  | { kind: 'move'; shifts: PlanShift[] }
  | { kind: 'skipped'; skipped: Skipped[] }
  | { kind: 'budget'; site: BoardSite }
  | { kind: 'copyWeek' | 'shortcuts' };

export interface Placement {
  shift: PlanShift;
  values: ShiftValues;
}

/** What a planner does on the board, whether by mouse, keyboard or from the list on a phone. */
export interface BoardActions {
  open: (dialog: OpenDialog) => void;
  place: (placements: Placement[], as: 'move' | 'copy') => void;
  remove: (shifts: PlanShift[]) => void;
  /** Puts shifts back as they are published. */
  discard: (shifts: PlanShift[]) => void;
  /** With no shifts named, publishes every change on every date. */
  publish: (shifts?: PlanShift[]) => void;
  undo: () => void;
  /** Says what a drafting action did, and offers to undo it. */
  report: (outcome: Outcome) => void;
  /** Shows `message`, and how many people the daily mail cap left without an e-mail. */
  reportPublished: (message: string, outcome: Pick<Outcome, 'unsentMailCount'>) => void;
  isPublishing: boolean;
}

export function useBoardActions(
  writer: PlanWriter,
  open: (dialog: OpenDialog) => void,
): BoardActions {
  const t = useBoardText();
  const { newId } = usePlatform();
  const [isPublishing, setPublishing] = useState(false);

  const undo = (): void => {
    writer.undo().then((isUndone) => toast(t(isUndone ? 'undone' : 'nothingToUndo')), toastError);
  };
  const report = ({ count }: Outcome, message = t('drafted', { count })): void => {
    if (count > 0) toast(message, { label: t('undo'), onPress: undo });
  };
  const reportPublished: BoardActions['reportPublished'] = (message, { unsentMailCount }) => {
    toast(unsentMailCount > 0 ? t('notMailed', { message, count: unsentMailCount }) : message);
  };
  const showSkipped = (skipped: Skipped[]): void => {
    if (skipped.length > 0) open({ kind: 'skipped', skipped });
  };
  const draft = (edits: ShiftEdit[], message?: string): void => {
    if (edits.length === 0) return;
    writer.draft(edits).then((outcome) => {
      report(outcome, message);
      showSkipped(outcome.skipped);
    }, toastError);
  };

  return {
    open,
    undo,
    report,
    reportPublished,
    isPublishing,
    place: (placements, as) =>
      draft(
        placements.flatMap(({ shift, values }) => {
          if (as === 'copy') return { id: newId(), values };
          return sameValues(shift, values) ? [] : editOf(shift, values);
        }),
      ),
    remove: (shifts) => draft(shifts.filter(isInPlan).map((shift) => editOf(shift, null))),
    discard: (shifts) =>
      draft(
        shifts.filter(isUnpublished).map((shift) => editOf(shift, asPublished(shift))),
        t('discarded'),
      ),
    publish(shifts) {
      setPublishing(true);
      const body = { shifts: shifts?.map(({ id, version }) => ({ id, version })) };
      void writer
        .publish((call) => call(planRoutes.publish, { body }))
        .then((outcome) => {
          const { count, skipped } = outcome;
          if (count > 0) reportPublished(t('publishedCount', { count }), outcome);
          showSkipped(skipped);
        }, toastError)
        .finally(() => setPublishing(false));
    },
  };
}
