import type { UseQueryResult } from '@tanstack/react-query';
import { statementRoutes, type Draft } from '@timesheet/core/api/statements';
import { sumMoney, type Money } from '@timesheet/core/money/amounts';
import type { DateRange } from '@timesheet/core/time/dates';
import { useApiList } from '../../api/queries';

export interface DraftFilter {
  dates: DateRange;
  clientId: string | undefined;
}

type DraftsQuery = Pick<UseQueryResult<Draft[]>, 'data' | 'error' | 'isPaused' | 'refetch'>;

export function useDrafts({ dates, clientId }: DraftFilter): DraftsQuery {
  const query = useApiList(statementRoutes.drafts, { query: dates });
  return {
    ...query,
    data: query.data?.filter((draft) => !clientId || draft.clientId === clientId),
  };
}

export function isIssuable(draft: Draft): boolean {
  return !draft.isEmpty && draft.unpricedMin === 0;
}

export function sumDrafts(drafts: Draft[], currency: string): Money {
  const totals = drafts.map(({ total }) => total);
  return sumMoney(totals, currency);
}
