import { ANSWERS } from '@timesheet/core/api/imports';
import { readHours } from '@timesheet/core/imports/slots';
import { isLocalDate } from '@timesheet/core/time/dates';
import { useState, type ReactNode } from 'react';
import { useErrorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { DateInput } from '../../ui/DateInput';
import { Input } from '../../ui/Input';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useAnswerStyles, type AnswerProps } from './AnswerSelect';
import { useQuestionText } from './question-text';

function GivenHours({ value = '', onAnswer }: AnswerProps): ReactNode {
  const t = useQuestionText();
  const format = useFormat();
  const hours = readHours(value)?.map(
    ({ start, end, breakMin }) =>
      `${start}–${end}${breakMin ? ` · ${t('break')} ${format.minutes(breakMin)}` : ''}`,
  );
  return (
    <Row gap="md" justify="between">
      <Text tabular>{hours?.join(', ') ?? t('dayOff')}</Text>
      <Button label={t('change')} onPress={() => onAnswer('')} />
    </Row>
  );
}

export function CodeAnswer(props: AnswerProps): ReactNode {
  const t = useQuestionText();
  const errorText = useErrorText();
  const styles = useAnswerStyles();
  const [times, setTimes] = useState(props.question.suggestion ?? '');
  const [breakMin, setBreakMin] = useState('');
  const [refused, setRefused] = useState<string>();
  if (props.value) return <GivenHours {...props} />;

  const typed = breakMin ? `${times} (${breakMin} min)` : times;
  const apply = (): void => (readHours(typed) ? props.onAnswer(typed) : setRefused(typed));
  return (
    <Stack gap="xs">
      <Row wrap>
        <Stack style={styles.input}>
          <Input
            label={props.label}
            placeholder="06:00-14:00"
            invalid={refused === typed}
            value={times}
            onChangeText={setTimes}
            onSubmitEditing={apply}
          />
        </Stack>
        <Stack style={styles.minutes}>
          <Input
            label={t('breakMin')}
            placeholder={t('break')}
            suffix={t('min')}
            inputMode="numeric"
            value={breakMin}
            onChangeText={setBreakMin}
            onSubmitEditing={apply}
          />
        </Stack>
        <Button label={t('apply')} onPress={apply} />
        <Button variant="ghost" label={t('dayOff')} onPress={() => props.onAnswer(ANSWERS.none)} />
      </Row>
      {refused === typed && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText('import_bad_times')}
        </Text>
      )}
    </Stack>
  );
}

export function WeekAnswer({ question, label, value, onAnswer }: AnswerProps): ReactNode {
  const t = useQuestionText();
  const [date, setDate] = useState(value ?? question.suggestion ?? '');
  return (
    <Row>
      <Stack style={useAnswerStyles().input}>
        <DateInput label={label} value={date} onChange={setDate} onSubmit={() => onAnswer(date)} />
      </Stack>
      {date !== value && isLocalDate(date) && (
        <Button label={t('apply')} onPress={() => onAnswer(date)} />
      )}
    </Row>
  );
}

export function NewSiteAnswer({ onAnswer }: AnswerProps): ReactNode {
  const t = useQuestionText();
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const create = (): void => onAnswer(name && ANSWERS.create + name);
  const styles = useAnswerStyles();
  return (
    <Row style={styles.answer}>
      <Stack style={styles.input}>
        <Input
          label={t('newSite')}
          placeholder={t('newSite')}
          maxLength={200}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={create}
        />
      </Stack>
      <Button label={t('createSite')} disabled={!name} onPress={create} />
    </Row>
  );
}
