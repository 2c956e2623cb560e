import type { RuleSet } from '@timesheet/core/labour/rule-set';
import { USUAL_NIGHT } from '@timesheet/core/labour/statutory-rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { SwitchField } from '../../ui/form/ChoiceFields';
import { FieldRow } from '../../ui/form/Field';
import { NumberField, TimeField } from '../../ui/form/TextField';
import type { SchemaForm } from '../../ui/form/use-schema-form';
import { Divider } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Switch } from '../../ui/Toggles';
import { useRulesText } from './text';
import { TierList, type RuleFieldsProps } from './TierList';

const IN_HOURS = { scale: 60, suffix: 'h' };
const IN_MINUTES = { suffix: 'min' };

export function OvertimeCard({ control }: RuleFieldsProps): ReactNode {
  const t = useRulesText();
  return (
    <Card title={t('overtime')}>
      <TierList control={control} name="weeklyOvertime" />
      <TierList control={control} name="dailyOvertime" />
      <TierList control={control} name="seventhDayOvertime" />
      <Divider />
      <SwitchField
        control={control}
        name="leaveCountsForOvertime"
        label={t('leaveCountsForOvertime')}
      />
      <SwitchField control={control} name="averagesRates" label={t('averagesRates')} />
      <TimeField
        control={control}
        name="dayStartsAt"
        label={t('dayStartsAt')}
        hint={t('dayStartsAtHint')}
      />
    </Card>
  );
}

export function UnsocialHoursCard({ form }: { form: SchemaForm<RuleSet> }): ReactNode {
  const t = useRulesText();
  const { control } = form;
  const night = useWatch({ control, name: 'night' });
  const percent = (name: 'nightPercent' | 'sundayPercent' | 'holidayPercent'): ReactNode => (
    <NumberField control={control} name={name} suffix="%" label={t(name)} />
  );
  return (
    <Card title={t('unsocial')} subtitle={t('unsocialHint')}>
      <Switch
        label={t('countNights')}
        checked={night !== null}
        onChange={(counts) =>
          form.setValue('night', counts ? USUAL_NIGHT : null, { shouldDirty: true })
        }
      />
      {night && (
        <FieldRow>
          <TimeField control={control} name="night.from" label={t('nightFrom')} />
          <TimeField control={control} name="night.to" label={t('nightTo')} />
          {percent('nightPercent')}
        </FieldRow>
      )}
      <FieldRow>
        {percent('sundayPercent')}
        {percent('holidayPercent')}
      </FieldRow>
    </Card>
  );
}

export function LimitsCard({ control }: RuleFieldsProps): ReactNode {
  const t = useRulesText();
  const meals = useWatch({ control, name: 'meals' });
  const limit = (
    name: Extract<keyof RuleSet, `${string}Min` | 'averageWeeks'>,
    unit: object = IN_HOURS,
  ): ReactNode => <NumberField control={control} name={name} label={t(name)} {...unit} />;
  const meal = (
    name: 'mealMin' | 'firstAfterMin' | 'secondAfterMin' | 'premiumMin',
    unit: object = IN_HOURS,
  ): ReactNode => (
    <NumberField control={control} name={`meals.${name}`} label={t(name)} {...unit} />
  );
  return (
    <Card title={t('limits')} subtitle={t('limitsHint')}>
      <FieldRow>
        {limit('maxDailyMin')}
        {limit('minDailyRestMin')}
        {limit('maxContinuousMin')}
      </FieldRow>
      <FieldRow>
        {limit('maxWeeklyMin')}
        {limit('minWeeklyRestMin')}
        {limit('maxAverageWeeklyMin')}
        {limit('averageWeeks', {})}
      </FieldRow>
      <Divider />
      <TierList control={control} name="breaks" />
      <FieldRow>
        {limit('shortestBreakMin', IN_MINUTES)}
        {limit('paidBreakMaxMin', IN_MINUTES)}
      </FieldRow>
      {meals && (
        <>
          <Divider />
          <Text weight="500">{t('meals')}</Text>
          <FieldRow>
            {meal('firstAfterMin')}
            {meal('secondAfterMin')}
            {meal('mealMin', IN_MINUTES)}
            {meal('premiumMin')}
          </FieldRow>
        </>
      )}
    </Card>
  );
}
