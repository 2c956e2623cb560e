import { ruleSetRoutes, type PersonRules } from '@timesheet/core/api/rule-sets';
import { STATUTORY_RULES } from '@timesheet/core/labour/statutory-rules';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckboxField } from '../../ui/form/ChoiceFields';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Fact } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { useRulesText } from './text';
import { useRuleSetOptions } from './use-rule-set-options';

const WAIVERS = ['optedOutOfAverage', 'firstMealWaived', 'secondMealWaived'] as const;

function useCompanySetLabel(): string {
  return useRulesText()('companySet', {
    name: RULE_SET_LABELS[useSession().company.rules][useLanguage()],
  });
}

function PersonRulesDialog({
  userId,
  own,
  onClose,
}: {
  userId: string;
  own: PersonRules;
  onClose: () => void;
}): ReactNode {
  const t = useRulesText();
  const { company } = useSession();
  const form = useSchemaForm(ruleSetRoutes.setForPerson.body, own);
  const { control } = form;
  const save = useApiMutation(ruleSetRoutes.setForPerson);
  const name = useWatch({ control, name: 'rules' }) ?? company.rules;
  const { meals, averagesSinceStart } = STATUTORY_RULES[name];
  const allowed = {
    optedOutOfAverage: name === 'uk' || name === 'eu',
    firstMealWaived: meals,
    secondMealWaived: meals,
  };

  return (
    <FormDialog
      size="small"
      title={t('title')}
      form={form}
      onSubmit={(body) => save.mutateAsync({ params: { id: userId }, body })}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="rules"
        label={t('ruleSet')}
        hint={t('ownSetHint')}
        noneLabel={useCompanySetLabel()}
        options={useRuleSetOptions()}
      />
      {averagesSinceStart && (
        <DateField
          nullable
          control={control}
          name="employedSince"
          label={t('employedSince')}
          hint={t('employedSinceHint')}
        />
      )}
      {WAIVERS.filter((waiver) => own[waiver] || allowed[waiver]).map((waiver) => (
        <CheckboxField key={waiver} control={control} name={waiver} label={t(waiver)} />
      ))}
    </FormDialog>
  );
}

export function PersonRulesCard({ userId }: { userId: string }): ReactNode {
  const t = useRulesText();
  const format = useFormat();
  const language = useLanguage();
  const companySet = useCompanySetLabel();
  const isAdmin = useSession().user.role === 'admin';
  const [isEditing, setEditing] = useState(false);
  const query = useApiQuery(ruleSetRoutes.ofPerson, { params: { id: userId } });

  return (
    <Card
      title={t('title')}
      action={isAdmin && <Button label={t('edit')} onPress={() => setEditing(true)} />}
    >
      <QueryState query={query}>
        {(own) => (
          <>
            <Fact label={t('ruleSet')}>
              {own.rules ? RULE_SET_LABELS[own.rules][language] : companySet}
            </Fact>
            {own.employedSince !== null && (
              <Fact label={t('employedSince')}>{format.date(own.employedSince, 'year')}</Fact>
            )}
            {WAIVERS.filter((waiver) => own[waiver]).map((waiver) => (
              <Text key={waiver} tone="secondary">
                {t(waiver)}
              </Text>
            ))}
            {isEditing && (
              <PersonRulesDialog userId={userId} own={own} onClose={() => setEditing(false)} />
            )}
          </>
        )}
      </QueryState>
    </Card>
  );
}
