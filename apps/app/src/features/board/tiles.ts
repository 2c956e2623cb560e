import type { Board, BoardPerson, BoardSite } from '@timesheet/core/api/board';
import type { PlanShift } from '@timesheet/core/api/plan';
import type { Concern } from '@timesheet/core/api/staffing';
import { byId, getOrAdd } from '@timesheet/core/lists';
import { priceMinutes, type Money } from '@timesheet/core/money/amounts';
import { hourlyCostOf } from '@timesheet/core/shifts/costs';
import { isUnpublished } from '@timesheet/core/shifts/edits';
import { fold } from '../../ui/OptionList';
import type { BoardView } from './use-board-view';

/** A shift with everything that the board says about it. */
export interface Tile {
  shift: PlanShift;
  person: BoardPerson | undefined;
  site: BoardSite;
  missionTitle: string | null;
  concerns: Concern[];
  /** Null for an open shift, or a person with no rate. */
  cost: Money | null;
  premium: Money | undefined;
}

const NO_CONCERNS: Concern[] = [];

/** A board's prices outlive its edits, which move shifts about far more than they change them. */
const pricesByPeople = new WeakMap<BoardPerson[], Map<string, Money>>();

export function tilesOf(board: Board, currency: string): Tile[] {
  const [people, sites, missions] = [byId(board.people), byId(board.sites), byId(board.missions)];
  const prices = pricesByPeople.get(board.people) ?? new Map<string, Money>();
  pricesByPeople.set(board.people, prices);
  const price = (minutes: number, rate: Money): Money =>
    getOrAdd(prices, `${minutes} ${rate} ${currency}`, () => priceMinutes(minutes, rate, currency));

  return board.shifts.flatMap((shift) => {
    const site = sites.get(shift.siteId);
    if (!site) return [];
    const person = people.get(shift.userId ?? '');
    const rate = hourlyCostOf(person, shift.workDate);
    return {
      shift,
      person,
      site,
      missionTitle: missions.get(shift.missionId ?? '')?.title ?? null,
      concerns: board.concerns[shift.id] ?? NO_CONCERNS,
      cost: rate && price(shift.plannedMin, rate),
      premium: board.premiums[shift.id],
    };
  });
}

const NARROWING_TESTS: Record<BoardView['only'], (tile: Tile) => boolean> = {
  all: () => true,
  planned: () => true,
  open: ({ shift }) => shift.userId === null,
  unpublished: ({ shift }) => isUnpublished(shift),
  concerns: ({ concerns }) => concerns.length > 0,
  unseen: ({ person }) => person?.unseen === true,
};

export function searchTest(search = ''): (words: string) => boolean {
  const wanted = fold(search.trim());
  return (words) => wanted === '' || fold(words).includes(wanted);
}

export function filterTiles(tiles: Tile[], view: BoardView): Tile[] {
  const isSought = searchTest(view.search);
  return tiles.filter(
    (tile) =>
      (!view.siteId || tile.site.id === view.siteId) &&
      NARROWING_TESTS[view.only](tile) &&
      isSought(`${tile.person?.name ?? ''} ${tile.missionTitle ?? ''} ${tile.site.name}`),
  );
}

/** By start time, then by person. */
export function compareTiles(a: Tile, b: Tile): number {
  if (a.shift.start !== b.shift.start) return a.shift.start < b.shift.start ? -1 : 1;
  return (a.person?.name ?? '').localeCompare(b.person?.name ?? '');
}
