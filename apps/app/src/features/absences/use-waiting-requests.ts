import type { UseQueryResult } from '@tanstack/react-query';
import { absenceRoutes, type Absence } from '@timesheet/core/api/absences';
import { staffingRoutes, type Offer } from '@timesheet/core/api/staffing';
import { useApiList, useApiQuery } from '../../api/queries';

export type Handover = Offer & { takerId: string };

type ListQuery<Item> = Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'> & {
  data: Item[] | undefined;
};

/** What awaits a planner's yes or no. */
export function useWaitingRequests(): {
  leave: ListQuery<Absence>;
  handovers: ListQuery<Handover>;
} {
  const leave = useApiList(absenceRoutes.list, { query: { status: 'requested' } });
  const { data: offers, error, isPaused, refetch } = useApiQuery(staffingRoutes.offers);
  const handovers = offers?.items.filter((offer): offer is Handover => offer.takerId !== null);
  return { leave, handovers: { data: handovers, error, isPaused, refetch } };
}
