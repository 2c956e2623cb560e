import type { LocalDate } from '@timesheet/core/time/dates';

export interface DateInputProps {
  label: string;
  /** Empty while there is no date. */
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  onSubmit?: () => void;
  min?: LocalDate;
  max?: LocalDate;
  clearable?: boolean;
  invalid?: boolean;
  disabled?: boolean;
}
