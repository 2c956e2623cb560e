import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform';
import { recall, remember } from '../../platform/remember';

const MAX_KEPT = 20;

interface Dismissed {
  /** True of everything until the store has been read, so that nothing flashes by. */
  has: (id: string) => boolean;
  add: (id: string) => void;
}

/** What was waved away on this device. */
export function useDismissed(key: string): Dismissed {
  const { kv } = usePlatform().store;
  const [ids, setIds] = useState<string[]>();
  useEffect(() => void recall<string[]>(kv, key).then((kept) => setIds(kept ?? [])), [kv, key]);
  return {
    has: (id) => ids?.includes(id) ?? true,
    add(id) {
      const next = [id, ...(ids ?? [])].slice(0, MAX_KEPT);
      setIds(next);
      void remember(kv, key, next);
    },
  };
}
