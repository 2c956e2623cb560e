import { MAX_TIERS } from '@timesheet/core/api/rule-sets';
import type { RuleSet } from '@timesheet/core/labour/rule-set';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, type Control } from 'react-hook-form';
import { useErrorText } from '../../i18n/error-text';
import { Button, IconButton } from '../../ui/Button';
import { NumberField } from '../../ui/form/TextField';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useRulesText } from './text';

export interface RuleFieldsProps {
  control: Control<RuleSet, unknown, RuleSet>;
}

const FIRST_TIERS = {
  weeklyOvertime: { afterMin: 40 * 60, percent: 50 },
  dailyOvertime: { afterMin: 8 * 60, percent: 50 },
  seventhDayOvertime: { afterMin: 0, percent: 50 },
  breaks: { afterMin: 6 * 60, breakMin: 30 },
};

/** Rising thresholds, each with its overtime rate or its break. */
export function TierList({
  control,
  name,
  extraLabel,
}: RuleFieldsProps & { name: keyof typeof FIRST_TIERS; extraLabel?: string }): ReactNode {
  const t = useRulesText();
  const { isPhone, space } = useTheme();
  const { fields, append, remove } = useFieldArray({ control, name });
  const failure = useFormState({ control, name }).errors[name];
  const disorder = failure?.root?.message ?? failure?.message;
  const errorText = useErrorText();
  const last = fields.at(-1);
  const next = { ...FIRST_TIERS[name], ...(last && { afterMin: last.afterMin + 4 * 60 }) };

  return (
    <Stack gap="sm" role="group" aria-label={t(name)}>
      <Row justify="between">
        <Text weight="500">{t(name)}</Text>
        {fields.length < MAX_TIERS && (
          <Button
            size="small"
            variant="link"
            icon={Plus}
            iconOnly={isPhone}
            label={t('addTier')}
            onPress={() => append(next)}
          />
        )}
      </Row>
      {fields.map(({ id }, index) => (
        <Row key={id} align="start" gap="md">
          <Stack grow>
            <NumberField
              control={control}
              name={`${name}.${index}.afterMin`}
              scale={60}
              suffix="h"
              label={t('above')}
            />
          </Stack>
          <Stack grow>
            {name === 'breaks' ? (
              <NumberField
                control={control}
                name={`${name}.${index}.breakMin`}
                suffix="min"
                label={t('breakMin')}
              />
            ) : (
              <NumberField
                control={control}
                name={`${name}.${index}.percent`}
                suffix="%"
                label={extraLabel ?? t('extra')}
              />
            )}
          </Stack>
          <IconButton
            variant="ghost"
            icon={X}
            label={t('removeTier')}
            style={{ marginTop: isPhone ? space.xxl : space.xl }}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {disorder && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText(disorder)}
        </Text>
      )}
    </Stack>
  );
}

/** The weekly and daily tiers of any form that has them. Needs a `FormProvider`. */
export function OvertimeTiers({ extraLabel }: { extraLabel: string }): ReactNode {
  const { control } = useFormContext<RuleSet, unknown, RuleSet>();
  return (['weeklyOvertime', 'dailyOvertime'] as const).map((name) => (
    <TierList key={name} control={control} name={name} extraLabel={extraLabel} />
  ));
}
