import { ANSWERS, type Question } from '@timesheet/core/api/imports';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Layout';
import type { Option, OptionSource } from '../../ui/OptionList';
import { Select } from '../../ui/Select';
import { makeStyles } from '../../ui/theme';
import { useQuestionText } from './question-text';

export interface AnswerProps {
  question: Question;
  label: string;
  value: string | undefined;
  /** An empty answer opens the question again. */
  onAnswer: (value: string) => void;
}

export const useAnswerStyles = makeStyles(({ isPhone }) => ({
  answer: isPhone ? { width: '100%' } : {},
  select: { width: isPhone ? '100%' : 280 },
  input: { width: 170, flexGrow: isPhone ? 1 : 0 },
  minutes: { width: isPhone ? 130 : 110 },
}));

export function optionsOf({ options }: Question): Option[] {
  return options.map(({ value, label, detail }) => ({ value, label, hint: detail }));
}

/** Offers the question's own `options` first, then the whole of a searchable `list`. */
export function AnswerSelect({
  question: { suggestion },
  label,
  value,
  onAnswer,
  options,
  list,
}: AnswerProps & { options: Option[]; list?: OptionSource }): ReactNode {
  const t = useQuestionText();
  const styles = useAnswerStyles();
  const creation = [value, suggestion].find((each) => each?.startsWith(ANSWERS.create));
  const own = creation
    ? [
        { value: creation, label: t('create', { name: creation.slice(ANSWERS.create.length) }) },
        ...options,
      ]
    : options;
  const others = list?.options.filter((option) => !own.some((each) => each.value === option.value));
  const suggested = !value && own.find((option) => option.value === suggestion);

  return (
    <Row wrap style={styles.answer}>
      {suggested && (
        <Button
          label={creation ? suggested.label : t('use', { label: suggested.label })}
          onPress={() => onAnswer(suggested.value)}
        />
      )}
      <Stack style={styles.select}>
        <Select
          {...list}
          look="field"
          label={label}
          placeholder={t('placeholder')}
          options={[...own, ...(others ?? [])]}
          value={value}
          onChange={(chosen) => onAnswer(chosen ?? '')}
        />
      </Stack>
    </Row>
  );
}
