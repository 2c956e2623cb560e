/** Records as the cells of a sheet: what an export writes, and what a preview shows. */
import type { Client } from '../api/clients';
import type { Person } from '../api/people';
import type { ShiftValues } from '../api/plan';
import type { Site } from '../api/sites';
import type { Language } from '../languages';
import { decimalHours, type Money } from '../money/amounts';
import { wallClock } from '../time/zones';
import type { Named } from './directory';
import type { Field } from './fields';
import { SITE_SEPARATOR } from './plan-people';
import { WORDS } from './words';

export type Cells = Partial<Record<Field, string>>;

export interface Spelling {
  language: Language;
  /** The people, sites, clients, segments and missions that ids stand for. */
  records: Map<string, Named & Partial<Person & Site>>;
}

export const FIGURE_FIELDS: Field[] = [
  'hourlyCost',
  'billRate',
  'contractMin',
  'lat',
  'lng',
  'radiusM',
  'breakMin',
];

const nameOf = (id: string | null | undefined, { records }: Spelling): string | undefined =>
  records.get(id ?? '')?.name;

const activeCell = (active: boolean | undefined, { language }: Spelling): string | undefined =>
  active === undefined ? undefined : WORDS[active ? 'yes' : 'no'][language];

/** "18.125" would read two ways on its way back in; "18.1250" does not. */
const rateCell = (rate: Money | null | undefined): string | undefined =>
  rate?.replace(/\.\d{3}$/, '$&0');

export function personCells(person: Partial<Person>, spelling: Spelling): Cells {
  return {
    name: person.name,
    email: person.email ?? undefined,
    role: person.role && WORDS[person.role][spelling.language],
    phone: person.phone ?? undefined,
    hourlyCost: rateCell(person.hourlyCost),
    payrollNumber: person.payrollNumber ?? undefined,
    contractMin: person.contractMin == null ? undefined : decimalHours(person.contractMin),
    language: person.language,
    clientId: nameOf(person.clientId, spelling),
    siteIds: person.siteIds?.map((id) => nameOf(id, spelling)).join(SITE_SEPARATOR),
    active: activeCell(person.active, spelling),
    signInName: person.signInName ?? undefined,
  };
}

export function siteCells(site: Partial<Site>, spelling: Spelling): Cells {
  return {
    name: site.name,
    address: site.address,
    clientId: nameOf(site.clientId, spelling),
    segmentId: spelling.records.get(site.segmentId ?? '')?.code,
    lat: site.lat?.toString(),
    lng: site.lng?.toString(),
    radiusM: site.radiusM?.toString(),
    timeZone: site.timeZone,
    active: activeCell(site.active, spelling),
  };
}

export function clientCells(
  { name, billRate, active }: Partial<Client>,
  spelling: Spelling,
): Cells {
  return { name, billRate: rateCell(billRate), active: activeCell(active, spelling) };
}

export function shiftCells(shift: Partial<ShiftValues>, spelling: Spelling): Cells {
  const person = spelling.records.get(shift.userId ?? '');
  const site = spelling.records.get(shift.siteId ?? '');
  const [start, end] = [shift.start, shift.end].map((instant) =>
    instant && site?.timeZone ? wallClock(instant, site.timeZone) : undefined,
  );
  return {
    name: person?.name ?? WORDS.openShift[spelling.language],
    date: start?.date,
    start: start?.time,
    end: end?.time,
    breakMin: shift.breakMin?.toString(),
    siteId: site?.name,
    missionId: nameOf(shift.missionId, spelling),
    note: shift.note,
    email: person?.email ?? undefined,
    payrollNumber: person?.payrollNumber ?? undefined,
    signInName: person?.signInName ?? undefined,
  };
}
