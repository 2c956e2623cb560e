import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { KioskState } from '@timesheet/core/api/kiosks';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { usePlatform } from '../../platform/platform';
import { recall } from '../../platform/remember';
import { StoreError } from '../../sync/ledger';

const KEY = 'kiosk';

export interface Pairing {
  kiosk: KioskState;
  readAtMs: number;
  /** Why the server no longer knows this kiosk. Its token is kept, to hand in what it recorded. */
  endedBy?: Problem;
}

interface KeptPairing {
  /** Undefined while the store is being read. */
  pairing: Pairing | null | undefined;
  keep: (kiosk: KioskState, endedBy?: Problem) => Promise<void>;
}

/** What makes this device a kiosk. */
export function usePairing(): KeptPairing {
  const { kv } = usePlatform().store;
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: [KEY],
    queryFn: () => recall<Pairing>(kv, KEY),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return {
    pairing: data,
    async keep(kiosk, endedBy) {
      const pairing: Pairing = { kiosk, endedBy, readAtMs: Date.now() };
      await kv.set(KEY, JSON.stringify(pairing)).catch((cause: unknown) => {
        throw new StoreError(cause);
      });
      client.setQueryData([KEY], pairing);
    },
  };
}
