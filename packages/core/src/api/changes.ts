import * as v from 'valibot';
import { AccountChange } from './account-events';
import { EntryChange } from './entry-events';
import { PlanChange } from './plan-notices';
import { PayrollChange } from './pay-periods';
import { RateChange } from './rates';
import { RulesChange } from './rule-sets';
import { StatementChange } from './statements';
import { TaskChange } from './tasks';

/** What an event can say. Each feature adds its own kinds. */
export const Change = v.variant('type', [
  AccountChange,
  EntryChange,
  PayrollChange,
  PlanChange,
  RateChange,
  RulesChange,
  StatementChange,
  TaskChange,
]);
export type Change = v.InferOutput<typeof Change>;
