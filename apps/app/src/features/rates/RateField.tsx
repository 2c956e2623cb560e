import { RateField as Rate } from '@timesheet/core/api/fields';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { useSession } from '../../session/session';
import { MoneyField } from '../../ui/form/TextField';
import type { FieldProps } from '../../ui/form/use-field';

/** The schema of a `RateField` that may be left empty. */
export const OptionalRate = v.pipe(
  v.nullish(Rate),
  v.transform((amount) => amount ?? undefined),
);

/** An amount per hour, in the company's currency. */
export function RateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { autoFocus?: boolean },
): ReactNode {
  return <MoneyField {...props} nullable suffix={`${useSession().company.currency}/h`} />;
}
