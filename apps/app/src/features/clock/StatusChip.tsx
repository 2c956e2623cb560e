import type { ClockState } from '@timesheet/core/clock/local-entry';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import type { Tone } from '../../ui/theme';
import { useClockText } from './text';

export const STATUS_TONES: Record<ClockState['status'], Tone> = {
  out: 'neutral',
  working: 'success',
  on_break: 'warning',
  travelling: 'brand',
  forgotten: 'warning',
};

export function StatusChip({ status }: Pick<ClockState, 'status'>): ReactNode {
  return <Chip label={useClockText()(status)} tone={STATUS_TONES[status]} />;
}
