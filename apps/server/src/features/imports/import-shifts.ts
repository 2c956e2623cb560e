import { randomUUID } from 'node:crypto';
import { ApiError } from '@timesheet/core/api/error';
import { MAX_SHIFTS_AT_ONCE } from '@timesheet/core/api/plan';
import { shiftCells } from '@timesheet/core/imports/cells';
import { dateInTitle, readGrid, titleOf } from '@timesheet/core/imports/grid';
import { createSlotResolver, planShifts } from '@timesheet/core/imports/plan-shifts';
import { cellOf } from '@timesheet/core/imports/reading';
import { describeSteps } from '@timesheet/core/imports/review';
import { createListReader, type Slot } from '@timesheet/core/imports/slots';
import { creations, updates } from '@timesheet/core/imports/steps';
import { byId } from '@timesheet/core/lists';
import { editOf } from '@timesheet/core/shifts/edits';
import { rangeOf } from '@timesheet/core/shifts/effects';
import { plannedMinutes } from '@timesheet/core/shifts/rules';
import { mapInBatches } from '../../event-loop';
import { readPlannedShifts } from '../shifts/read-plan';
import { lockPlan, saveShifts } from '../shifts/save-shifts';
import type { Importer, Source } from './importer';
import { knownMissions, knownPeople, knownSites } from './known';

async function readSlots({ table, rows, reading, today }: Source): Promise<Slot[]> {
  if (table.dayColumns.length > 0) return readGrid(table, rows, reading, today);
  const title = titleOf(table);
  const readRow = createListReader(rows, title, reading, dateInTitle(title, today));
  return (await mapInBatches(rows, readRow)).flat();
}

export const importShifts: Importer = async (ctx, source) => {
  const { reading, language, confirm } = source;
  const slots = await readSlots(source);
  if (slots.length > MAX_SHIFTS_AT_ONCE) throw new ApiError('too_many_shifts');

  const [people, sites, missions] = await Promise.all([
    knownPeople(ctx, { staff: true }),
    knownSites(ctx),
    knownMissions(ctx),
  ]);
  const resolveSlot = createSlotResolver({ people, sites, missions }, reading);
  const given = (await mapInBatches(slots, resolveSlot)).filter((shift) => shift !== undefined);
  const dates = given.length > 0 ? rangeOf(given) : undefined;
  if (confirm) await lockPlan(ctx.db);
  const plan = dates ? await readPlannedShifts(ctx, dates) : [];
  const steps = planShifts(given, plan);

  const planned = byId(plan);
  const edits = [
    ...updates(steps).flatMap(({ row, values }) => {
      const shift = planned.get(values.id);
      return shift ? { row, ...editOf(shift, { ...shift, ...values }) } : [];
    }),
    ...creations(steps).map((step) => ({ ...step, id: randomUUID() })),
  ];
  const { refused } = await saveShifts(ctx, edits, {
    publish: false,
    preview: !confirm || !reading.isSound,
  });
  for (const { index, field, problem } of refused) {
    const row = edits[index]?.row;
    if (row) reading.refuse(cellOf(row, field ?? 'start'), problem);
  }

  const spelling = { language, records: byId([...people, ...sites, ...missions]) };
  const summary = describeSteps(steps, ({ start = '', end = '', breakMin = 0, ...shift }) => ({
    ...shiftCells({ ...shift, start, end, breakMin }, spelling),
    plannedMin: String(plannedMinutes({ start, end, breakMin })),
  }));
  return { ...summary, dates };
};
