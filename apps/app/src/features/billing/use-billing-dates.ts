import { statementRoutes } from '@timesheet/core/api/statements';
import { addDays, weekOf, type DateRange } from '@timesheet/core/time/dates';
import * as v from 'valibot';
import { useParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';

/** The dates in the URL, else last week. */
export function useBillingDates(): DateRange {
  const asked = v.safeParse(statementRoutes.drafts.query, useParams<'from' | 'to'>());
  const lastWeek = weekOf(addDays(useToday(), -7), useSession().company.weekStartsOn);
  return asked.success ? asked.output : lastWeek;
}
