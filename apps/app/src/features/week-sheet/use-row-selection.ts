import type { SheetRow } from '@timesheet/core/api/week-sheet';
import { useState } from 'react';

interface RowSelection {
  ids: ReadonlySet<string>;
  rows: SheetRow[];
  setIds: (ids: ReadonlySet<string>) => void;
}

/** Stores the selected rows, so that a row stays selected when a search drops it from `loadedRows`. */
export function useRowSelection(loadedRows: SheetRow[]): RowSelection {
  const [storedRows, setStoredRows] = useState<SheetRow[]>([]);
  // A loaded row is more recent than its stored copy, and overrides it.
  const rowsById = new Map([...storedRows, ...loadedRows].map((row) => [row.id, row]));
  const findRows = (rowIds: ReadonlySet<string>): SheetRow[] =>
    [...rowIds].flatMap((id) => rowsById.get(id) ?? []);
  const ids = new Set(storedRows.map(({ id }) => id));
  return { ids, rows: findRows(ids), setIds: (nextIds) => setStoredRows(findRows(nextIds)) };
}
