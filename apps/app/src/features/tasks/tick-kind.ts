import { taskRoutes, type Task } from '@timesheet/core/api/tasks';
import { tickKey, type LocalTick } from '@timesheet/core/missions/ticks';
import type { RecordKind } from '../../sync/record';

export const tickKind: RecordKind<LocalTick & { label: string }, Task> = {
  name: 'tick',
  topics: ['missions'],
  keepSentDays: 7,
  laneOf: ({ taskId, shiftId }) => tickKey(taskId, shiftId),
  labelOf: ({ label }) => label,
  send: (call, { payload: { taskId, shiftId, done, at } }) =>
    call(taskRoutes.tick, { params: { id: taskId }, body: { shiftId, done, at } }),
};
