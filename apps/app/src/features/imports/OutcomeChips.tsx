import type { Counts } from '@timesheet/core/api/imports';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import type { Choice } from '../../ui/Tabs';
import { useImportText } from './text';

const TONES = { updated: 'brand', created: 'success', unchanged: 'neutral' } as const;

/** Changes come first, since they are what overwrites something. */
export function useOutcomes(counts: Counts): Choice<keyof Counts>[] {
  const t = useImportText();
  return (['updated', 'created', 'unchanged'] as const)
    .filter((value) => counts[value] > 0)
    .map((value) => ({
      value,
      label: t(value, { count: counts[value] }),
    }));
}

export function OutcomeChips({ review }: { review: Counts }): ReactNode {
  return (
    <Row wrap justify="center">
      {useOutcomes(review).map(({ value, label }) => (
        <Chip key={value} tone={TONES[value]} label={label} />
      ))}
    </Row>
  );
}
