import type { ExportGap, PresetSettings } from '@timesheet/core/api/pay-exports';
import { describeGap } from '@timesheet/core/payroll/words';
import { useState, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { PayrollNumbersDialog } from './PayrollNumbersDialog';
import { useExportText } from './text';

export interface Gaps {
  gaps: ExportGap[];
  gapCount: number;
}

type PersonGap = Extract<ExportGap, { userId: string }>;

function isNumberGap(gap: ExportGap): gap is PersonGap {
  return gap.kind === 'payroll_number' || gap.kind === 'shared_number';
}

/** The field that shows a gap. The other gaps are listed. */
export function fieldOf(gap: ExportGap): FieldPath<PresetSettings> | null {
  if (gap.kind === 'identifier') return `identifiers.${gap.identifier}`;
  return gap.kind === 'code' ? `codes.${gap.category}` : null;
}

export function GapList({ gaps, gapCount }: Gaps): ReactNode {
  const t = useExportText();
  const format = useFormat();
  const language = useLanguage();
  const [isEditing, setEditing] = useState(false);
  const [fixedGaps, setFixedGaps] = useState<ExportGap[]>([]);
  const listedGaps = gaps.filter((gap) => !fieldOf(gap) && !fixedGaps.includes(gap));
  const numberGaps = listedGaps.filter(isNumberGap);
  if (listedGaps.length === 0) return null;

  function markFixed(userId: string): void {
    setFixedGaps((fixed) => [...fixed, ...numberGaps.filter((gap) => gap.userId === userId)]);
  }

  return (
    <Stack role="alert">
      <Card
        flush
        tone="danger"
        title={t('notWritten')}
        action={
          numberGaps.length > 0 && (
            <Button label={t('setNumbers')} onPress={() => setEditing(true)} />
          )
        }
      >
        {listedGaps.map((gap) => (
          <ListRow key={gaps.indexOf(gap)} title={describeGap(gap, language)} />
        ))}
        {gapCount > gaps.length && (
          <ListRow title={t('moreGaps', { figure: format.number(gapCount - gaps.length) })} />
        )}
      </Card>
      {isEditing && (
        <PayrollNumbersDialog
          people={numberGaps}
          onSaved={markFixed}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}
