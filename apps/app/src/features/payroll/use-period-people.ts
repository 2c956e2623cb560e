import { payPeriodRoutes } from '@timesheet/core/api/pay-periods';
import { useState } from 'react';
import { useApiPages } from '../../api/queries';

export interface PeriodPeople {
  people: ReturnType<typeof useApiPages<typeof payPeriodRoutes.people>>;
  search: string;
  setSearch: (search: string) => void;
}

/** The paged, searchable rows of a period's review. */
export function usePeriodPeople(periodId: string): PeriodPeople {
  const [search, setSearch] = useState('');
  const people = useApiPages(
    payPeriodRoutes.people,
    { params: { id: periodId }, query: { search } },
    { keepPrevious: true, persist: !search },
  );
  return { people, search, setSearch };
}
