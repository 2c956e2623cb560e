import type { UseQueryResult } from '@tanstack/react-query';
import { DateField as Day, RateField as Amount } from '@timesheet/core/api/fields';
import type { Rate } from '@timesheet/core/api/rates';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row, Spacer } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { RateField } from './RateField';
import { useRatesText } from './text';

const NewRate = v.object({ amount: Amount, effectiveFrom: Day });
type NewRate = v.InferOutput<typeof NewRate>;

interface RateDialogProps {
  title: string;
  isFirst: boolean;
  onSave: (rate: NewRate) => Promise<unknown>;
  onClose: () => void;
}

function RateDialog({ title, isFirst, onSave, onClose }: RateDialogProps): ReactNode {
  const t = useRatesText();
  const form = useSchemaForm(NewRate, { amount: '', effectiveFrom: useToday() });
  return (
    <FormDialog size="small" title={title} form={form} onSubmit={onSave} onClose={onClose}>
      <RateField
        control={form.control}
        name="amount"
        label={t('amount')}
        hint={isFirst ? t('firstHint') : undefined}
        autoFocus
      />
      {!isFirst && (
        <DateField
          control={form.control}
          name="effectiveFrom"
          label={t('from')}
          hint={t('fromHint')}
        />
      )}
    </FormDialog>
  );
}

function RateHistory({ rates }: { rates: Rate[] }): ReactNode {
  const t = useRatesText();
  const format = useFormat();
  const today = useToday();
  const current = rates.findIndex(({ effectiveFrom }) => (effectiveFrom ?? today) <= today);
  return rates.map(({ amount, effectiveFrom }, index) => (
    <Row key={effectiveFrom} wrap>
      <Text tone="secondary">
        {effectiveFrom ? t('since', { date: format.date(effectiveFrom, 'year') }) : t('always')}
      </Text>
      {index < current && <Chip tone="brand" label={t('upcoming')} />}
      {index === current && rates.length > 1 && <Chip tone="success" label={t('current')} />}
      <Spacer />
      <Text tabular weight={index === current ? '600' : '400'}>
        {format.rate(amount)}
      </Text>
    </Row>
  ));
}

interface RatesCardProps {
  title: string;
  /** Newest first. */
  rates: UseQueryResult<Rate[]>;
  /** What goes wrong while there is no rate. */
  whenMissing: string;
  /** Left out for those who may only read. */
  onSave?: RateDialogProps['onSave'];
}

/** A rate's history, and the way to change it from a date. */
export function RatesCard({ title, rates, whenMissing, onSave }: RatesCardProps): ReactNode {
  const t = useRatesText();
  const [isEditing, setEditing] = useState(false);
  const isFirst = rates.data?.length === 0;
  return (
    <Card
      title={title}
      action={
        onSave &&
        rates.data && (
          <Button label={t(isFirst ? 'set' : 'change')} onPress={() => setEditing(true)} />
        )
      }
    >
      <QueryState query={rates} empty={<Banner tone="warning" message={whenMissing} />}>
        {(history) => <RateHistory rates={history} />}
      </QueryState>
      {isEditing && onSave && (
        <RateDialog
          title={title}
          isFirst={isFirst}
          onSave={onSave}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
