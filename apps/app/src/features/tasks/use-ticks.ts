import type { Task } from '@timesheet/core/api/tasks';
import { nextTick, type LocalTick } from '@timesheet/core/missions/ticks';
import { toInstant } from '@timesheet/core/time/instants';
import { useMemo } from 'react';
import { useOutbox, useOutboxRecords } from '../../sync/hooks';
import { toastError } from '../../ui/toast';
import { tickKind } from './tick-kind';

/** This device's ticks, which the last read may not hold yet. A sent one counts as it was answered. */
export function useLocalTicks(): LocalTick[] {
  const records = useOutboxRecords(tickKind);
  return useMemo(
    () =>
      records.flatMap(({ state, payload, answer }) => {
        if (state === 'pending') return payload;
        return answer?.tickedAt ? { ...payload, done: answer.done, at: answer.tickedAt } : [];
      }),
    [records],
  );
}

export function useToggleTask(shiftId: string | null): (task: Task) => void {
  const outbox = useOutbox();
  return (task) => {
    const payload = { ...nextTick(task, shiftId, toInstant(Date.now())), label: task.label };
    outbox.save(tickKind, { id: tickKind.laneOf(payload), payload }).catch(toastError);
  };
}
