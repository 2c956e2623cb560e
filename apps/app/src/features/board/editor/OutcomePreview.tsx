import type { UseQueryResult } from '@tanstack/react-query';
import type { Outcome, Skipped } from '@timesheet/core/api/plan';
import { groupBy } from '@timesheet/core/lists';
import type { ReactNode } from 'react';
import { useErrorText } from '../../../i18n/error-text';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/Banner';
import { QueryState } from '../../../ui/QueryState';
import { Text } from '../../../ui/Text';
import { useEditorText } from './text';

const LISTED_PER_REASON = 50;

export function SkippedList({ skipped }: { skipped: Skipped[] }): ReactNode {
  const t = useEditorText();
  const format = useFormat();
  const errorText = useErrorText();
  const describe = ({ userName, start, timeZone }: Skipped): string =>
    `${userName ?? t('open')} · ${format.dateTime(start, timeZone)}`;
  return [...groupBy(skipped, ({ problem }) => problem)].map(([problem, shifts]) => {
    const lines = shifts.slice(0, LISTED_PER_REASON).map(describe);
    if (shifts.length > lines.length)
      lines.push(t('andMore', { count: shifts.length - lines.length }));
    return (
      <Banner key={problem} tone="warning" title={errorText(problem)} message={lines.join('\n')} />
    );
  });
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
