import type { Board } from '@timesheet/core/api/board';
import { byId } from '@timesheet/core/lists';
import type { ZoneOf } from '@timesheet/core/shifts/placing';
import { covers } from '@timesheet/core/time/dates';
import { useMemo } from 'react';
import { useSession } from '../../session/session';
import { rowsOf, type BoardRow } from './rows';
import { filterTiles, tilesOf, type Tile } from './tiles';
import { totalsOf, type Totals } from './totals';
import type { BoardView } from './use-board-view';

export interface BoardModel {
  board: Board;
  view: BoardView;
  all: Tile[];
  /** What passes the filters, on any of the dates that are loaded. */
  filtered: Tile[];
  /** Those of them on the dates shown. */
  drawn: Tile[];
  rows: BoardRow[];
  totals: Totals;
  zoneOf: ZoneOf;
}

export function useBoardModel(
  board: Board | undefined,
  view: BoardView,
  editable: boolean,
): BoardModel | undefined {
  const { currency, timeZone } = useSession().company;
  return useMemo(() => {
    if (!board) return undefined;
    const all = tilesOf(board, currency);
    const filtered = filterTiles(all, view);
    const drawn = filtered.filter(({ shift }) => covers(view.shown, shift.workDate));
    const sites = byId(board.sites);
    return {
      board,
      view,
      all,
      filtered,
      drawn,
      rows: rowsOf({ board, view, all, drawn, editable }),
      totals: totalsOf(drawn, currency),
      zoneOf: (siteId) => sites.get(siteId)?.timeZone ?? timeZone,
    };
  }, [board, view, editable, currency, timeZone]);
}
