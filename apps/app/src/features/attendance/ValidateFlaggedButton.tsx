import type { Entry } from '@timesheet/core/api/entries';
import type { EntryFlag } from '@timesheet/core/entries/flags';
import { groupBy } from '@timesheet/core/lists';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { useFlagText } from '../entries/flag-text';
import { useDecisionText } from './decision-text';
import { useBulkValidation } from './use-bulk-validation';
import { useDecisions } from './use-decisions';

/** These flags mean that the minutes are probably wrong, so each entry needs its own decision. */
const EXCLUDED_FLAGS = new Set<EntryFlag>([
  'conflict',
  'overlap',
  'end_before_start',
  'too_long',
  'open_break',
]);

/** Validates the flagged entries among `shown` after a confirmation that counts each flag. */
export function ValidateFlaggedButton({ shown }: { shown: Entry[] }): ReactNode {
  const t = useDecisionText();
  const flagText = useFlagText();
  const format = useFormat();
  const { rightsOn } = useDecisions();
  const { validateEntries, isPending } = useBulkValidation();
  const entries = shown
    .filter((entry) => rightsOn(entry).decide)
    .filter(({ flags }) => flags.length > 0 && !flags.some((flag) => EXCLUDED_FLAGS.has(flag)));
  if (entries.length < 2) return null;

  const label = t('validateFlagged', { number: format.number(entries.length) });
  async function confirmValidation(): Promise<void> {
    const allFlags = entries.flatMap(({ flags }) => flags);
    const message = [...groupBy(allFlags, (flag) => flag)]
      .map(([flag, { length }]) => `${flagText(flag)} (${format.number(length)})`)
      .join(', ');
    if (await confirm({ title: label, message, confirmLabel: t('validate') }))
      validateEntries(entries);
  }

  return (
    <Button
      icon={CheckCheck}
      label={label}
      loading={isPending}
      onPress={() => void confirmValidation()}
    />
  );
}
