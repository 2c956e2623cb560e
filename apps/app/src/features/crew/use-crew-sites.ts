import { useQuery, useQueryClient } from '@tanstack/react-query';
import { clockRoutes, type ClockSite } from '@timesheet/core/api/clock';
import { nearestShift } from '@timesheet/core/clock/shifts';
import { unique } from '@timesheet/core/lists';
import { toInstant } from '@timesheet/core/time/instants';
import { useApiQuery } from '../../api/queries';
import { usePlatform } from '../../platform/platform';
import { recall, remember } from '../../platform/remember';
import { useSession } from '../../session/session';

const FEW_SITES = 5;

interface CrewSites {
  sites: ClockSite[];
  /** Where the leader is likely to be, the likeliest first. */
  likelyIds: string[];
  keepChoice: (siteId: string) => void;
}

export function useCrewSites(): CrewSites {
  const { user } = useSession();
  const { kv } = usePlatform().store;
  const client = useQueryClient();
  const plan = useApiQuery(clockRoutes.plan).data;
  const key = `crew-site:${user.id}`;
  const last = useQuery({
    queryKey: [key],
    queryFn: () => recall<{ siteId: string }>(kv, key),
    networkMode: 'always',
    staleTime: Infinity,
  });

  const sites = plan?.sites.filter(({ id }) => user.siteIds?.includes(id) ?? true) ?? [];
  const shifts = plan?.shifts ?? [];
  const clues = [nearestShift(shifts, toInstant(Date.now())), last.data, ...shifts].map(
    (clue) => clue?.siteId,
  );
  const allIds = sites.map(({ id }) => id);
  const cluedIds = clues.filter((id) => id !== undefined).filter((id) => allIds.includes(id));
  return {
    sites,
    likelyIds: last.isPending
      ? []
      : unique([...cluedIds, ...allIds.slice(0, allIds.length <= FEW_SITES ? FEW_SITES : 1)]),
    keepChoice(siteId) {
      client.setQueryData([key], { siteId });
      void remember(kv, key, { siteId });
    },
  };
}
