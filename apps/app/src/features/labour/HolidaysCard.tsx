import { ruleSetRoutes } from '@timesheet/core/api/rule-sets';
import { unique } from '@timesheet/core/lists';
import { isLocalDate, type LocalDate } from '@timesheet/core/time/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateInput } from '../../ui/DateInput';
import { Field } from '../../ui/form/Field';
import { SelectField } from '../../ui/form/SelectField';
import { Row, Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { Checkbox } from '../../ui/Toggles';
import { useRulesText } from './text';
import type { RuleFieldsProps } from './TierList';

export function HolidaysCard({ control }: RuleFieldsProps): ReactNode {
  const t = useRulesText();
  const format = useFormat();
  const [year, setYear] = useState(Number(useToday().slice(0, 4)));
  const [typed, setTyped] = useState('');
  const [region, doubled] = useWatch({ control, name: ['holidayRegion', 'doublePayHolidays'] });
  const added = useController({ control, name: 'addedHolidays' }).field;
  const removed = useController({ control, name: 'removedHolidays' }).field;
  const regions = useApiQuery(ruleSetRoutes.regions, {}, { persist: false });
  const official = useApiQuery(
    ruleSetRoutes.holidays,
    { query: { region: region ?? '', year: String(year) } },
    { enabled: region !== null },
  );

  const names = new Map(official.data?.items.map(({ date, name }) => [date, name]));
  const dates = unique([
    ...names.keys(),
    ...added.value.filter((date) => date.startsWith(String(year))),
  ]).sort();

  function count(date: LocalDate, counts: boolean): void {
    const listed = (list: LocalDate[], holdsIt: boolean): LocalDate[] => [
      ...list.filter((other) => other !== date),
      ...(holdsIt ? [date] : []),
    ];
    added.onChange(listed(added.value, counts && !names.has(date)));
    removed.onChange(listed(removed.value, !counts && names.has(date)));
  }

  function addTyped(): void {
    if (!isLocalDate(typed)) return;
    count(typed, true);
    setYear(Number(typed.slice(0, 4)));
    setTyped('');
  }

  return (
    <Card
      title={t('holidays')}
      action={
        <Row gap="xs">
          <IconButton
            variant="ghost"
            icon={ChevronLeft}
            label={t('previousYear')}
            onPress={() => setYear(year - 1)}
          />
          <Text weight="500" tabular>
            {year}
          </Text>
          <IconButton
            variant="ghost"
            icon={ChevronRight}
            label={t('nextYear')}
            onPress={() => setYear(year + 1)}
          />
        </Row>
      }
    >
      <SelectField
        control={control}
        name="holidayRegion"
        label={t('region')}
        noneLabel={t('noRegion')}
        options={regions.data?.items.map(({ code, name }) => ({ value: code, label: name })) ?? []}
        loading={regions.isPending}
        loadError={regions.error}
      />
      {region !== null && <QueryState query={official}>{() => null}</QueryState>}
      <Stack gap="none">
        {dates.map((date) => (
          <Checkbox
            key={date}
            label={`${format.date(date)} · ${names.get(date) ?? t('ownHoliday')}`}
            hint={doubled.includes(date.slice(5)) ? t('paidDouble') : undefined}
            checked={!removed.value.includes(date)}
            onChange={(counts) => count(date, counts)}
          />
        ))}
      </Stack>
      <Field label={t('otherDate')}>
        <Row>
          <Stack grow>
            <DateInput
              label={t('otherDate')}
              value={typed}
              onChange={setTyped}
              onSubmit={addTyped}
            />
          </Stack>
          <Button label={t('addHoliday')} disabled={!isLocalDate(typed)} onPress={addTyped} />
        </Row>
      </Field>
    </Card>
  );
}
