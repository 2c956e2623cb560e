import { companyRoutes } from '@timesheet/core/api/company';
import { RuleSetFields, ruleSetRoutes, type RuleSetRecord } from '@timesheet/core/api/rule-sets';
import { RULE_SET_NAMES, type RuleSetName } from '@timesheet/core/labour/rule-set-names';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { confirm } from '../../ui/confirm';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { SubmitContext, useSubmit } from '../../ui/form/use-submit';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../ui/use-unsaved-changes';
import { useKitText } from '../../ui/words';
import { HolidaysCard } from './HolidaysCard';
import { LimitsCard, OvertimeCard, UnsocialHoursCard } from './RuleCards';
import { useRulesText } from './text';
import { useRuleSetOptions } from './use-rule-set-options';

function SetCard({
  record: { name, edited },
  isDirty,
}: {
  record: RuleSetRecord;
  isDirty: boolean;
}): ReactNode {
  const t = useRulesText();
  const confirmDiscard = useConfirmDiscard(isDirty);
  const language = useLanguage();
  const setParams = useSetParams<'set'>();
  const { rules } = useSession().company;
  const adopt = useApiMutation(companyRoutes.update, { onError: toastError });

  async function showRuleSet(set: RuleSetName | null): Promise<void> {
    if (set && set !== name && (await confirmDiscard())) setParams({ set });
  }

  return (
    <Card
      title={t('ruleSet')}
      action={
        <Row>
          {edited && <Chip label={t('edited')} />}
          {name === rules && <Chip tone="success" label={t('inUse')} />}
        </Row>
      }
    >
      <Select
        look="field"
        label={t('ruleSet')}
        options={useRuleSetOptions()}
        value={name}
        onChange={(set) => void showRuleSet(set)}
      />
      {name !== rules && (
        <Banner
          tone="warning"
          message={t('notInUse', { name: RULE_SET_LABELS[rules][language] })}
          action={
            <Button
              label={t('useForCompany')}
              loading={adopt.isPending}
              onPress={() => adopt.mutate({ body: { rules: name } })}
            />
          }
        />
      )}
      <Text variant="caption" tone="muted">
        {t('notice')}
      </Text>
    </Card>
  );
}

function RulesEditor({ record }: { record: RuleSetRecord }): ReactNode {
  const t = useRulesText();
  const kit = useKitText();
  const form = useSchemaForm(RuleSetFields, record.rules);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { submitWith, isBusy, error } = useSubmit(form);
  const params = { name: record.name };
  useUnsavedChangesGuard(isDirty);

  // What was cached may be older than what arrives a moment later.
  useEffect(() => {
    if (!form.formState.isDirty) form.reset(record.rules);
  }, [form, record.rules]);

  function onSuccess({ rules }: RuleSetRecord): void {
    form.reset(rules);
    toast(t('saved'));
  }
  const save = useApiMutation(ruleSetRoutes.save, { onSuccess });
  const reset = useApiMutation(ruleSetRoutes.reset, { onSuccess, onError: toastError });
  const submit = (): void => submitWith((body) => save.mutateAsync({ params, body }));

  async function askToReset(): Promise<void> {
    if (
      await confirm({
        title: t('resetQuestion'),
        message: t('resetHint'),
        confirmLabel: t('reset'),
        danger: true,
      })
    )
      reset.mutate({ params });
  }

  return (
    <Screen
      narrow
      title={t('title')}
      primary={<Button variant="primary" label={kit('save')} loading={isBusy} onPress={submit} />}
      footer={error !== null && <Banner tone="danger" message={error} />}
    >
      <SetCard record={record} isDirty={isDirty} />
      <SubmitContext value={submit}>
        <OvertimeCard control={control} />
        <UnsocialHoursCard form={form} />
        <HolidaysCard control={control} />
        <LimitsCard control={control} />
      </SubmitContext>
      {record.edited && (
        <Row>
          <Button
            variant="dangerOutline"
            label={t('reset')}
            loading={reset.isPending}
            onPress={() => void askToReset()}
          />
        </Row>
      )}
    </Screen>
  );
}

export function RulesScreen(): ReactNode {
  const t = useRulesText();
  const { company } = useSession();
  const { set } = useParams<'set'>();
  const name = RULE_SET_NAMES.find((known) => known === set) ?? company.rules;
  const query = useApiQuery(ruleSetRoutes.get, { params: { name } });
  if (query.data) return <RulesEditor key={name} record={query.data} />;
  return (
    <Screen narrow title={t('title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
