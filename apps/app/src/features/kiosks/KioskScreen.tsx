import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@timesheet/core/api/error';
import { kioskRoutes } from '@timesheet/core/api/kiosks';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { createApiClient } from '../../api/client';
import { ApiContext } from '../../api/use-api';
import { usePlatform } from '../../platform/platform';
import { OutboxProvider } from '../../sync/OutboxProvider';
import { Loading } from '../../ui/QueryState';
import { ThemeContext, THEMES, useTheme } from '../../ui/theme';
import { KioskDesk } from './KioskDesk';
import { PairAgain, PairForm } from './PairForm';
import { usePairing, type Pairing } from './use-pairing';

const REFRESH_EVERY_MS = 60_000;

/** Runs as the kiosk, with its token and its outbox, whoever else has used this device. */
function PairedKiosk({ pairing }: { pairing: Pairing }): ReactNode {
  const { kiosk, endedBy } = pairing;
  const { scheme } = useTheme();
  const { server } = usePlatform();
  const { keep } = usePairing();
  const token = useRef(kiosk.token);
  useEffect(() => {
    token.current = kiosk.token;
  }, [kiosk.token]);
  const call = useMemo(
    () =>
      createApiClient({ serverUrl: server.url, fetch: server.fetch, token: () => token.current }),
    [server],
  );

  async function refresh(): Promise<null> {
    try {
      await keep(await call(kioskRoutes.state));
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      await keep({ ...kiosk, people: [], shifts: [], entries: [] }, error.problem);
    }
    return null;
  }
  const { refetch } = useQuery({
    queryKey: ['kiosk refresh', kiosk.id],
    queryFn: refresh,
    refetchInterval: REFRESH_EVERY_MS,
  });

  return (
    <ApiContext value={call}>
      <OutboxProvider actorId={kiosk.id}>
        {endedBy ? (
          <PairAgain pairing={pairing} />
        ) : (
          // It is touched, however wide its screen.
          <ThemeContext value={THEMES[scheme].phone}>
            <KioskDesk pairing={pairing} onVisit={() => void refetch({ cancelRefetch: false })} />
          </ThemeContext>
        )}
      </OutboxProvider>
    </ApiContext>
  );
}

export function KioskScreen(): ReactNode {
  const { pairing } = usePairing();
  if (pairing === undefined) return <Loading />;
  return pairing ? (
    <PairedKiosk key={`${pairing.kiosk.id} ${pairing.endedBy}`} pairing={pairing} />
  ) : (
    <PairForm />
  );
}
