import { billingRoutes, BillingTerms } from '@timesheet/core/api/billing';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { NumberField, TextField, TimeField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { OvertimeTiers } from '../labour/TierList';
import { useTermsText } from './terms-text';
import { useBillingText } from './text';

const PERCENTS = ['nightPercent', 'sundayPercent', 'holidayPercent'] as const;

interface TermsDialogProps {
  clientId: string;
  terms: BillingTerms;
  onClose: () => void;
}

function TermsDialog({ clientId, terms, onClose }: TermsDialogProps): ReactNode {
  const t = useTermsText();
  const words = useBillingText();
  const save = useApiMutation(billingRoutes.setTerms);
  const form = useSchemaForm(BillingTerms, terms);
  const { control } = form;
  return (
    <FormDialog
      title={t('terms')}
      form={form}
      onSubmit={(body) => save.mutateAsync({ params: { id: clientId }, body })}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="orderReference"
        label={words('orderReference')}
        hint={t('referenceHint')}
      />
      <Text variant="heading" level={3}>
        {t('overtime')}
      </Text>
      <FormProvider {...form}>
        <OvertimeTiers extraLabel={t('surcharge')} />
      </FormProvider>
      <Text variant="heading" level={3}>
        {t('otherSurcharges')}
      </Text>
      <FieldRow>
        {PERCENTS.map((name) => (
          <NumberField key={name} control={control} name={name} label={t(name)} suffix="%" />
        ))}
      </FieldRow>
      <FieldRow>
        <TimeField control={control} name="night.from" label={t('nightFrom')} />
        <TimeField control={control} name="night.to" label={t('nightTo')} />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t('termsHint')}
      </Text>
    </FormDialog>
  );
}

function TermsSummary({ terms }: { terms: BillingTerms }): ReactNode {
  const t = useTermsText();
  const words = useBillingText();
  const format = useFormat();
  const tiers = (period: 'weekly' | 'daily'): { label: string; percent: number }[] =>
    terms[`${period}Overtime`].map(({ afterMin, percent }) => ({
      label: t(period, { hours: format.hours(afterMin) }),
      percent,
    }));
  const surcharges = [
    ...tiers('weekly'),
    ...tiers('daily'),
    { label: t('night', terms.night), percent: terms.nightPercent },
    { label: t('sundayPercent'), percent: terms.sundayPercent },
    { label: t('holidayPercent'), percent: terms.holidayPercent },
  ].filter(({ percent }) => percent > 0);

  return (
    <>
      {terms.orderReference !== '' && (
        <Fact label={words('orderReference')}>{terms.orderReference}</Fact>
      )}
      {surcharges.map(({ label, percent }) => (
        <Fact key={label} label={label}>{`+${format.percent(percent / 100)}`}</Fact>
      ))}
      {surcharges.length === 0 && <Text tone="muted">{t('noSurcharges')}</Text>}
    </>
  );
}

export function BillingTermsCard({
  clientId,
  isAdmin,
}: {
  clientId: string;
  isAdmin: boolean;
}): ReactNode {
  const t = useTermsText();
  const { isPhone } = useTheme();
  const go = useGo();
  const query = useApiQuery(billingRoutes.terms, { params: { id: clientId } });
  const [edited, setEdited] = useState<BillingTerms>();
  return (
    <Card
      title={t('terms')}
      action={
        isAdmin &&
        query.data && (
          <Button
            icon={Pencil}
            iconOnly={isPhone}
            label={t('edit')}
            onPress={() => setEdited(query.data)}
          />
        )
      }
    >
      <QueryState query={query}>{(terms) => <TermsSummary terms={terms} />}</QueryState>
      <Row>
        <Button
          size="small"
          label={t('openBilling')}
          onPress={() => go('billing', { tab: 'statements', clientId })}
        />
      </Row>
      {edited && (
        <TermsDialog clientId={clientId} terms={edited} onClose={() => setEdited(undefined)} />
      )}
    </Card>
  );
}
