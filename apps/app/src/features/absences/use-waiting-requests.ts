import type { UseQueryResult } from '@tanstack/react-query';
import { absenceRoutes, type Absence } from '@timesheet/core/api/absences';
import { staffingRoutes, type Offer } from '@timesheet/core/api/staffing';
import { useApiList, useApiQuery } from '../../api/queries';

export type Handover = Offer & { takerId: string };

/** What awaits a planner's yes or no. */
export function useWaitingRequests(): { leave: UseQueryResult<Absence[]>; handovers: Handover[] } {
  const offers = useApiQuery(staffingRoutes.offers).data?.items ?? [];
  return {
    leave: useApiList(absenceRoutes.list, { query: { status: 'requested' } }),
    handovers: offers.filter((offer): offer is Handover => offer.takerId !== null),
  };
}
