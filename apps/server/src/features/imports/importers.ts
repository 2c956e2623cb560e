import { randomUUID } from 'node:crypto';
import { ApiError } from '@timesheet/core/api/error';
import { MAX_SHIFTS_AT_ONCE } from '@timesheet/core/api/plan';
import type { Counts, Review } from '@timesheet/core/api/imports';
import { clientCells, personCells, shiftCells, siteCells } from '@timesheet/core/imports/cells';
import { type ImportKind } from '@timesheet/core/imports/fields';
import { dateInTitle, readGrid, titleOf } from '@timesheet/core/imports/grid';
import { planPeople } from '@timesheet/core/imports/plan-people';
import { planClients, planSites } from '@timesheet/core/imports/plan-places';
import { placeSlots, planShifts } from '@timesheet/core/imports/plan-shifts';
import { cellOf, type Reading, type Row } from '@timesheet/core/imports/reading';
import { describeSteps } from '@timesheet/core/imports/review';
import { readList } from '@timesheet/core/imports/slots';
import { creations, updates } from '@timesheet/core/imports/steps';
import type { Table } from '@timesheet/core/imports/table';
import type { Language } from '@timesheet/core/languages';
import { byId } from '@timesheet/core/lists';
import { editOf } from '@timesheet/core/shifts/edits';
import { rangeOf } from '@timesheet/core/shifts/effects';
import { plannedMinutes } from '@timesheet/core/shifts/rules';
import type { LocalDate } from '@timesheet/core/time/dates';
import type { Context } from '../../http/context';
import { createClients, updateClients } from '../clients/save-clients';
import { createPeople } from '../people/create-people';
import { updatePeople } from '../people/update-people';
import { lockPlan, saveShifts } from '../shifts/save-shifts';
import { createSites, updateSites } from '../sites/save-sites';
import {
  knownClients,
  knownMissions,
  knownPeople,
  knownSegments,
  knownShifts,
  knownSites,
} from './known';
import { queuePinning } from './pin-sites';

interface Source {
  table: Table;
  rows: Row[];
  reading: Reading;
  language: Language;
  today: LocalDate;
  confirm: boolean;
}

/** Plans the rows and, if they are sound, writes them by the functions that the forms use. */
type Importer = (
  ctx: Context,
  source: Source,
) => Promise<Counts & Pick<Review, 'preview' | 'dates'>>;

/** Turns a write's refusal into an error on the row at fault. Writes nothing once there is an error. */
async function write<Values>(
  reading: Reading,
  items: { row: Row; values: Values }[],
  save: (all: Values[]) => Promise<unknown>,
): Promise<void> {
  if (!reading.isSound || items.length === 0) return;
  try {
    await save(items.map(({ values }) => values));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { index, field, values } = error.details;
    const item = items[Number(index)];
    if (!item) throw error;
    reading.refuse(cellOf(item.row, field), error.problem, values);
  }
}

const importPeople: Importer = async (ctx, { rows, reading, language }) => {
  const [people, clients, sites] = await Promise.all([
    knownPeople(ctx),
    knownClients(ctx),
    knownSites(ctx),
  ]);
  const steps = planPeople(rows, { people, clients, sites }, reading);
  // A staff list that calls the owner "Manager" must not lock them out half-way through setting up.
  const own = updates(steps).find(({ values }) => values.id === ctx.actor.id);
  if (own && (own.values.role || own.values.active === false)) {
    reading.refuse(cellOf(own.row, own.values.role ? 'role' : 'active'), 'import_own_access');
  }
  // Changes first: they may free an address or a number that a new person takes.
  await write(reading, updates(steps), (all) => updatePeople(ctx, all));
  await write(reading, creations(steps), (all) => createPeople(ctx, all));
  const spelling = { language, records: byId([...clients, ...sites]) };
  return describeSteps(steps, (person) => personCells(person, spelling));
};

const importClients: Importer = async (ctx, { rows, reading, language }) => {
  const steps = planClients(rows, await knownClients(ctx), reading);
  await write(reading, updates(steps), (all) => updateClients(ctx, all));
  await write(reading, creations(steps), (all) => createClients(ctx, all));
  return describeSteps(steps, (client) => clientCells(client, { language, records: new Map() }));
};

const importSites: Importer = async (ctx, { rows, reading, language }) => {
  const [sites, clients, segments] = await Promise.all([
    knownSites(ctx),
    knownClients(ctx),
    knownSegments(ctx),
  ]);
  const steps = planSites(rows, { sites, clients, segments }, reading);
  await write(reading, updates(steps), (all) => updateSites(ctx, all));
  await write(reading, creations(steps), async (all) =>
    queuePinning(ctx, await createSites(ctx, all)),
  );
  const spelling = { language, records: byId([...clients, ...segments]) };
  return describeSteps(steps, (site) => siteCells(site, spelling));
};

const importShifts: Importer = async (ctx, { table, rows, reading, language, today, confirm }) => {
  const title = titleOf(table);
  const slots =
    table.dayColumns.length > 0
      ? readGrid(table, rows, reading, today)
      : readList(rows, title, reading, dateInTitle(title, today));
  if (slots.length > MAX_SHIFTS_AT_ONCE) throw new ApiError('too_many_shifts');

  const [people, sites, missions] = await Promise.all([
    knownPeople(ctx, { staff: true }),
    knownSites(ctx),
    knownMissions(ctx),
  ]);
  const given = placeSlots(slots, { people, sites, missions }, reading);
  const dates = given.length > 0 ? rangeOf(given) : undefined;
  if (confirm) await lockPlan(ctx.db);
  const plan = dates ? await knownShifts(ctx, dates) : [];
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

export const IMPORT_BY_KIND: Record<ImportKind, Importer> = {
  people: importPeople,
  clients: importClients,
  sites: importSites,
  shifts: importShifts,
};
