import type {
  Board,
  BoardAbsence,
  BoardPerson,
  BoardSite,
  BusyTime,
} from '@timesheet/core/api/board';
import { groupBy } from '@timesheet/core/lists';
import { absenceMinutes } from '@timesheet/core/shifts/absences';
import { isInPlan } from '@timesheet/core/shifts/edits';
import type { Move } from '@timesheet/core/shifts/placing';
import { sumPlanned } from '@timesheet/core/shifts/rules';
import { covers, daysBetween, type DateRange } from '@timesheet/core/time/dates';
import { compareTiles, searchTest, type Tile } from './tiles';
import type { BoardView } from './use-board-view';

/** A person, the open shifts, or a site. */
export interface BoardRow {
  key: string;
  /** What a shift takes on when it is put in this row. */
  place: Omit<Move, 'days'>;
  person?: BoardPerson;
  site?: BoardSite;
  /** Those that are drawn. */
  tiles: Tile[];
  /** Those of the whole week or month, whatever the filters: contracts and budgets count them all. */
  counted: Tile[];
  absences: BoardAbsence[];
  elsewhere: BusyTime[];
}

export const OPEN_ROW = 'open';

interface RowSource {
  board: Board;
  view: BoardView;
  all: Tile[];
  drawn: Tile[];
  /** A planner needs empty rows to put shifts in. */
  editable: boolean;
}

export function rowsOf({ board, view, all, drawn, editable }: RowSource): BoardRow[] {
  const keyOf = ({ shift }: Tile): string =>
    view.by === 'sites' ? shift.siteId : (shift.userId ?? OPEN_ROW);
  const tiles = groupBy(drawn, keyOf);
  const counted = groupBy(
    all.filter(({ shift }) => covers(view.loaded, shift.workDate)),
    keyOf,
  );
  const absences = groupBy(board.absences, ({ userId }) => userId);
  const elsewhere = groupBy(board.elsewhere, ({ userId }) => userId);
  const isSought = searchTest(view.search);

  function row(key: string, own: Pick<BoardRow, 'place' | 'person' | 'site'>): BoardRow[] {
    const isOffered = view.only === 'all' || (view.only === 'unseen' && own.person?.unseen);
    const isKeptEmpty = editable && isOffered && isSought((own.person ?? own.site)?.name ?? '');
    if (!tiles.has(key) && !isKeptEmpty) return [];
    const of = <Item>(groups: Map<string | null, Item[]>): Item[] => groups.get(key) ?? [];
    return [
      {
        key,
        ...own,
        tiles: of(tiles),
        counted: of(counted),
        absences: of(absences),
        elsewhere: of(elsewhere),
      },
    ];
  }

  if (view.by === 'sites') {
    for (const own of tiles.values()) own.sort(compareTiles);
    return board.sites
      .filter(({ id }) => !view.siteId || id === view.siteId)
      .flatMap((site) => row(site.id, { site, place: { siteId: site.id } }));
  }
  const people = board.people.flatMap((person) =>
    row(person.id, { person, place: { userId: person.id } }),
  );
  // At one site, its own crew comes before everyone else.
  if (view.siteId)
    people.sort((a, b) => Number(a.tiles.length === 0) - Number(b.tiles.length === 0));
  return [...row(OPEN_ROW, { place: { userId: null } }), ...people];
}

/** What a person's contract is measured against: shifts anywhere, and approved absences. */
export function loadOf({ counted, elsewhere, absences }: BoardRow, range: DateRange): number {
  const shifts = counted.map(({ shift }) => shift).filter(isInPlan);
  const approved = absences.filter(({ status }) => status === 'approved');
  return approved.reduce(
    (sum, absence) => sum + absenceMinutes(absence, range),
    sumPlanned([...shifts, ...elsewhere]),
  );
}

/** A month holds its days' share of a weekly contract or budget. */
export function weeksIn({ from, to }: DateRange): number {
  return (daysBetween(from, to) + 1) / 7;
}
