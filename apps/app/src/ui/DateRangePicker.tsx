import {
  addDays,
  daysBetween,
  isLocalDate,
  monthOf,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@timesheet/core/time/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useErrorText } from '../i18n/error-text';
import { useFormat } from '../i18n/format';
import { Button } from './Button';
import { DateInput } from './DateInput';
import { Field, FieldRow } from './form/Field';
import { Row, Stack } from './Layout';
import { Popover, usePopover } from './Popover';
import { Text } from './Text';
import { useKitText } from './words';

interface DateRangePickerProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** The company's date and first weekday, for the shortcuts. */
  today: LocalDate;
  weekStartsOn: number;
  maxDays?: number;
  /** In place of the dates, on the button. */
  label?: string;
}

function problemOf({ from, to }: DateRange, maxDays: number): string | null {
  if (!isLocalDate(from) || !isLocalDate(to)) return 'bad_date';
  if (to < from) return 'end_before_start';
  return daysBetween(from, to) >= maxDays ? 'range_too_long' : null;
}

function RangeEditor({
  value,
  onChange,
  today,
  weekStartsOn,
  maxDays = Infinity,
}: DateRangePickerProps): ReactNode {
  const t = useKitText();
  const errorText = useErrorText();
  const [draft, setDraft] = useState({ from: value.from, to: value.to });
  const problem = problemOf(draft, maxDays);
  const apply = (): void => {
    if (!problem) onChange(draft);
  };
  const year = today.slice(0, 4);
  const shortcuts: [string, DateRange][] = [
    [t('today'), { from: today, to: today }],
    [t('thisWeek'), weekOf(today, weekStartsOn)],
    [t('lastWeek'), weekOf(addDays(today, -7), weekStartsOn)],
    [t('thisMonth'), monthOf(today)],
    [t('lastMonth'), monthOf(addDays(monthOf(today).from, -1))],
    [t('thisYear'), { from: `${year}-01-01`, to: `${year}-12-31` }],
  ];
  return (
    <Stack padding="lg" gap="lg">
      <Row wrap>
        {shortcuts
          .filter(([, range]) => !problemOf(range, maxDays))
          .map(([label, range]) => (
            <Button key={label} grow size="small" label={label} onPress={() => onChange(range)} />
          ))}
      </Row>
      <FieldRow>
        {(['from', 'to'] as const).map((end) => (
          <Field key={end} label={t(end)}>
            <DateInput
              label={t(end)}
              value={draft[end]}
              onChange={(date) => setDraft({ ...draft, [end]: date })}
              onSubmit={apply}
            />
          </Field>
        ))}
      </FieldRow>
      {problem !== null && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText(problem)}
        </Text>
      )}
      <Button
        variant="primary"
        size="control"
        label={t('apply')}
        disabled={problem !== null}
        onPress={apply}
      />
    </Stack>
  );
}

export function DateRangePicker({ label, ...editor }: DateRangePickerProps): ReactNode {
  const t = useKitText();
  const format = useFormat();
  const { ref, anchor, open, close } = usePopover();
  const { value, today } = editor;
  const name =
    label ?? format.range(value, value.to.slice(0, 4) === today.slice(0, 4) ? 'short' : 'year');
  const choose = (range: DateRange): void => {
    close();
    editor.onChange(range);
  };
  return (
    <>
      <Button
        ref={ref}
        icon={Calendar}
        iconAfter={ChevronDown}
        label={name}
        aria-label={`${t('dates')}, ${name}`}
        aria-expanded={anchor !== null}
        onPress={open}
      />
      {anchor && (
        <Popover title={t('dates')} anchor={anchor} onClose={close} minWidth={350}>
          <RangeEditor {...editor} onChange={choose} />
        </Popover>
      )}
    </>
  );
}
