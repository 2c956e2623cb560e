import type { UseQueryResult } from '@tanstack/react-query';
import type { Outcome, Skipped } from '@timesheet/core/api/plan';
import { groupBy } from '@timesheet/core/lists';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { useState, type ReactNode } from 'react';
import { useErrorText } from '../../../i18n/error-text';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { QueryState } from '../../../ui/QueryState';
import { Text } from '../../../ui/Text';
import { useEditorText } from './text';

const LISTED_AT_FIRST = 4;
const LISTED_AT_A_TIME = 100;

function Reason({ problem, shifts }: { problem: Problem; shifts: Skipped[] }): ReactNode {
  const t = useEditorText();
  const format = useFormat();
  const errorText = useErrorText();
  const [listed, setListed] = useState(LISTED_AT_FIRST);
  const lines = shifts
    .slice(0, listed)
    .map(
      ({ userName, start, timeZone }) =>
        `${userName ?? t('open')} · ${format.dateTime(start, timeZone)}`,
    );
  const more = shifts.length > listed && (
    <Button
      label={t('andMore', { count: shifts.length - listed })}
      onPress={() => setListed(listed + LISTED_AT_A_TIME)}
    />
  );
  return (
    <Banner
      tone={problem === 'shift_already_planned' ? 'neutral' : 'warning'}
      title={errorText(problem)}
      message={lines.join('\n')}
      action={more}
    />
  );
}

export function SkippedList({ skipped }: { skipped: Skipped[] }): ReactNode {
  return [...groupBy(skipped, ({ problem }) => problem)].map(([problem, shifts]) => (
    <Reason key={problem} problem={problem} shifts={shifts} />
  ));
}

export function OutcomePreview({ query }: { query: UseQueryResult<Outcome> }): ReactNode {
  const t = useEditorText();
  const errorText = useErrorText();
  if (query.error) return <Text tone="danger">{errorText(query.error)}</Text>;
  return (
    <QueryState query={query}>
      {({ count, skipped }) => (
        <>
          <Text weight="600" aria-live="polite">
            {count > 0 ? t('willSave', { count }) : t('willSaveNone')}{' '}
            {skipped.length > 0 && t('willSkip', { count: skipped.length })}
          </Text>
          <SkippedList skipped={skipped} />
        </>
      )}
    </QueryState>
  );
}
