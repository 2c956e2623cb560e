import { billingRoutes, NewSpecialRate, type SpecialRate } from '@timesheet/core/api/billing';
import { missionRoutes } from '@timesheet/core/api/missions';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Segmented } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { useSearchedOptions } from '../../ui/use-searched-options';
import { useKitText } from '../../ui/words';
import { usePersonOptions } from '../people/use-person-options';
import { RateField } from '../rates/RateField';
import { useTermsText } from './terms-text';
import { useBillingText } from './text';

const SUBJECTS = ['mission', 'person'] as const;
const PAGE_SIZE = 25;

function SpecialRateDialog({
  clientId,
  onClose,
}: {
  clientId: string;
  onClose: () => void;
}): ReactNode {
  const t = useTermsText();
  const words = useBillingText();
  const save = useApiMutation(billingRoutes.setSpecialRate);
  const form = useSchemaForm(NewSpecialRate, {
    subject: 'mission',
    subjectId: '',
    amount: '',
    effectiveFrom: useToday(),
  });
  const { control, setValue } = form;
  const subject = useWatch({ control, name: 'subject' });
  const choices = {
    person: usePersonOptions(),
    mission: useSearchedOptions(missionRoutes.list, { clientId }, ({ id, title, siteName }) => ({
      value: id,
      label: title,
      hint: siteName,
    })),
  };
  return (
    <FormDialog
      title={t('addRate')}
      form={form}
      onSubmit={(body) => save.mutateAsync({ params: { id: clientId }, body })}
      onClose={onClose}
    >
      <Segmented
        label={t('appliesTo')}
        options={SUBJECTS.map((value) => ({ value, label: words(value) }))}
        value={subject}
        onChange={(chosen) => {
          setValue('subject', chosen);
          setValue('subjectId', '');
        }}
      />
      <SelectField
        key={subject}
        {...choices[subject]}
        control={control}
        name="subjectId"
        label={words(subject)}
      />
      <FieldRow>
        <RateField control={control} name="amount" label={words('rate')} />
        <DateField control={control} name="effectiveFrom" label={t('effectiveFrom')} />
      </FieldRow>
    </FormDialog>
  );
}

function RateRow({ rate, isAdmin }: { rate: SpecialRate; isAdmin: boolean }): ReactNode {
  const t = useTermsText();
  const words = useBillingText();
  const format = useFormat();
  const removal = useApiMutation(billingRoutes.removeSpecialRate, { onError: toastError });
  const { id, name, subject, amount, effectiveFrom } = rate;
  const title = t('removeRate', { name });

  async function remove(): Promise<void> {
    const question = { title, message: t('removeHint'), confirmLabel: t('remove'), danger: true };
    if (await confirm(question)) removal.mutate({ params: { id } });
  }
  return (
    <ListRow
      title={name}
      subtitle={
        effectiveFrom &&
        t('since', { subject: words(subject), date: format.date(effectiveFrom, 'year') })
      }
      trailing={format.rate(amount)}
      actions={
        isAdmin && (
          <IconButton variant="ghost" icon={Trash} label={title} onPress={() => void remove()} />
        )
      }
    />
  );
}

export function SpecialRatesCard({
  clientId,
  isAdmin,
}: {
  clientId: string;
  isAdmin: boolean;
}): ReactNode {
  const t = useTermsText();
  const kitText = useKitText();
  const { isPhone } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isAdding, setAdding] = useState(false);
  const rates = useApiList(billingRoutes.specialRates, { params: { id: clientId } });
  const none = (
    <Stack padding="lg">
      <Text tone="muted">{t('noSpecialRates')}</Text>
    </Stack>
  );
  return (
    <>
      <Card
        flush
        title={t('specialRates')}
        action={
          isAdmin && (
            <Button
              icon={Plus}
              iconOnly={isPhone}
              label={t('addRate')}
              onPress={() => setAdding(true)}
            />
          )
        }
      >
        <QueryState query={rates} empty={none}>
          {(items) =>
            items
              .slice(0, visibleCount)
              .map((rate) => <RateRow key={rate.id} rate={rate} isAdmin={isAdmin} />)
          }
        </QueryState>
        {(rates.data?.length ?? 0) > visibleCount && (
          <Button
            variant="link"
            label={kitText('showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
      {isAdding && <SpecialRateDialog clientId={clientId} onClose={() => setAdding(false)} />}
    </>
  );
}
