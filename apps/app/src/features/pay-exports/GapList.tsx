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
import { PayrollNumberDialog } from './PayrollNumberDialog';
import { useExportText } from './text';

export interface Gaps {
  gaps: ExportGap[];
  gapCount: number;
}

type PersonGap = Extract<ExportGap, { userId: string }>;

/** The field that shows a gap. The other gaps are listed. */
export function fieldOf(gap: ExportGap): FieldPath<PresetSettings> | null {
  if (gap.kind === 'identifier') return `identifiers.${gap.identifier}`;
  return gap.kind === 'code' ? `codes.${gap.category}` : null;
}

export function GapList({ gaps, gapCount }: Gaps): ReactNode {
  const t = useExportText();
  const format = useFormat();
  const language = useLanguage();
  const [fixing, setFixing] = useState<PersonGap | null>(null);
  const [fixed, setFixed] = useState<ExportGap[]>([]);
  const listed = gaps.filter((gap) => !fieldOf(gap) && !fixed.includes(gap));
  if (listed.length === 0) return null;

  const row = (gap: ExportGap): ReactNode => (
    <ListRow
      key={gaps.indexOf(gap)}
      title={describeGap(gap, language)}
      actions={
        (gap.kind === 'payroll_number' || gap.kind === 'shared_number') && (
          <Button label={t('fix')} onPress={() => setFixing(gap)} />
        )
      }
    />
  );
  return (
    <Stack role="alert">
      <Card flush tone="danger" title={t('notWritten')}>
        {listed.map(row)}
        {gapCount > gaps.length && (
          <ListRow title={t('moreGaps', { figure: format.number(gapCount - gaps.length) })} />
        )}
      </Card>
      {fixing && (
        <PayrollNumberDialog
          person={fixing}
          onSaved={() => setFixed([...fixed, fixing])}
          onClose={() => setFixing(null)}
        />
      )}
    </Stack>
  );
}
