import { useIsFocused } from '@react-navigation/native';
import type { Entry } from '@timesheet/core/api/entries';
import { useParams, useSetParams } from '../../navigation/hooks';

export interface OpenEntry {
  id: string | undefined;
  /** Undefined when the entry is not, or no longer, in the list. */
  listed: Entry | undefined;
  position: number;
  previous: Entry | undefined;
  next: Entry | undefined;
  open: (entry: Entry | undefined) => void;
  /** After a decision on the open entry, opens the next one that waits. */
  moveOn: (decided: Entry) => void;
}

/** Which entry of a list shows its details, kept in the URL. */
export function useOpenEntry(entries: Entry[] = []): OpenEntry {
  const params = useParams<'entry'>();
  // A covered screen stays mounted: its panel must not keep its shortcuts or its modal active.
  const id = useIsFocused() ? params.entry : undefined;
  const setParams = useSetParams<'entry'>();
  const index = entries.findIndex((entry) => entry.id === id);
  const open: OpenEntry['open'] = (entry) => setParams({ entry: entry?.id });
  return {
    id,
    open,
    listed: entries[index],
    position: index + 1,
    previous: entries[index - 1],
    next: entries[index + 1],
    moveOn(decided) {
      if (decided.id === id)
        open(entries.slice(index + 1).find(({ status }) => status === 'submitted'));
    },
  };
}
