import {
  dashboardRoutes,
  MAX_PREMIUM_ENTRIES,
  type Dashboard,
  type ReportFilter,
} from '@timesheet/core/api/dashboard';
import type { ReactNode } from 'react';
import { usePacedQuery } from '../../api/use-paced-query';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';

const COSTLY_FROM_ENTRIES = 10_000;

const useText = defineText('premiumCost', {
  en: {
    premiums: 'Premiums add {{amount}} to the actual cost.',
    withOvertime: 'Premiums add {{amount}} to the actual cost ({{hours}} of overtime).',
    tooMany: 'Choose a shorter period to see premiums.',
    failed: 'Premiums could not be added up.',
  },
  fr: {
    premiums: 'Les majorations ajoutent {{amount}} au réel.',
    withOvertime: 'Les majorations ajoutent {{amount}} au réel ({{hours}} supplémentaires).',
    tooMany: 'Choisissez une période plus courte pour voir les majorations.',
    failed: 'Les majorations n’ont pas pu être calculées.',
  },
});

function Amount({ filter, isCostly }: { filter: ReportFilter; isCostly: boolean }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { data, error } = usePacedQuery(
    dashboardRoutes.premiums,
    { query: filter },
    () => isCostly,
  );
  if (!data) return error && t('failed');
  const figures = { amount: format.money(data.premiumCost), hours: format.hours(data.overtimeMin) };
  return (
    Number(data.premiumCost) !== 0 && t(data.overtimeMin > 0 ? 'withOvertime' : 'premiums', figures)
  );
}

/** A sentence, read apart from the dashboard's sums so that it never holds them up. */
export function PremiumCost({
  filter,
  totals: { entryCount },
}: {
  filter: ReportFilter;
  totals: Dashboard;
}): ReactNode {
  const t = useText();
  return entryCount > MAX_PREMIUM_ENTRIES ? (
    t('tooMany')
  ) : (
    <Amount filter={filter} isCostly={entryCount > COSTLY_FROM_ENTRIES} />
  );
}
