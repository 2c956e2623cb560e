import { ANSWERS, type Question } from '@timesheet/core/api/imports';
import { WORDS } from '@timesheet/core/imports/words';
import type { Language } from '@timesheet/core/languages';
import type { ComponentType, ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { Row } from '../../ui/Layout';
import type { Option } from '../../ui/OptionList';
import { useClientOptions } from '../clients/use-client-options';
import { useMissionOptions } from '../missions/use-mission-options';
import { usePersonOptions } from '../people/use-person-options';
import { useSegmentOptions } from '../segments/use-segment-options';
import { useSiteOptions } from '../sites/use-site-options';
import { CodeAnswer, NewSiteAnswer, WeekAnswer } from './AnswerInputs';
import { AnswerSelect, optionsOf, type AnswerProps } from './AnswerSelect';
import { useQuestionText } from './question-text';

function SheetAnswer(props: AnswerProps): ReactNode {
  return <AnswerSelect {...props} options={optionsOf(props.question)} />;
}

function DateOrderAnswer(props: AnswerProps): ReactNode {
  const t = useQuestionText();
  const format = useFormat();
  const options = props.question.options.map(({ value, label }) => ({
    value,
    label: t(value === 'day' ? 'day' : 'month', { date: format.date(label, 'year') }),
  }));
  return <AnswerSelect {...props} options={options} />;
}

function AmountAnswer(props: AnswerProps): ReactNode {
  const format = useFormat();
  const options = props.question.options.map(({ value, label }) => ({
    value,
    label: format.rate(label),
  }));
  return <AnswerSelect {...props} options={options} />;
}

function WordAnswer(props: AnswerProps): ReactNode {
  const language = useLanguage();
  const words: Partial<Record<string, Record<Language, string>>> = WORDS;
  const options = props.question.options.map(({ value }) => ({
    value,
    label: words[value]?.[language] ?? value,
  }));
  return <AnswerSelect {...props} options={options} />;
}

function NamesakeAnswer(props: AnswerProps): ReactNode {
  const t = useQuestionText();
  return (
    <AnswerSelect
      {...props}
      options={[...optionsOf(props.question), { value: ANSWERS.new, label: t('new') }]}
    />
  );
}

function PersonAnswer(props: AnswerProps): ReactNode {
  const t = useQuestionText();
  const options = [
    ...optionsOf(props.question),
    { value: ANSWERS.none, label: WORDS.openShift[useLanguage()] },
    { value: ANSWERS.skip, label: t('skip') },
  ];
  return <AnswerSelect {...props} options={options} list={usePersonOptions()} />;
}

/** A record that an answer creates exists only within the preview, and cannot be chosen by its id. */
const lastingOptions = ({ question, value }: AnswerProps): Option[] =>
  value?.startsWith(ANSWERS.create) ? [] : optionsOf(question);

function SiteAnswer(props: AnswerProps): ReactNode {
  const mayName = useSession().user.role === 'admin' && !props.question.text && !props.value;
  return (
    <Row wrap gap="lg">
      <AnswerSelect {...props} options={lastingOptions(props)} list={useSiteOptions()} />
      {mayName && <NewSiteAnswer {...props} />}
    </Row>
  );
}

function useOptionalOptions(props: AnswerProps): Option[] {
  const t = useQuestionText();
  return [...lastingOptions(props), { value: ANSWERS.none, label: t('none') }];
}

function ClientAnswer(props: AnswerProps): ReactNode {
  return <AnswerSelect {...props} options={useOptionalOptions(props)} list={useClientOptions()} />;
}

function SegmentAnswer(props: AnswerProps): ReactNode {
  return <AnswerSelect {...props} options={useOptionalOptions(props)} list={useSegmentOptions()} />;
}

function MissionAnswer(props: AnswerProps): ReactNode {
  return <AnswerSelect {...props} options={useOptionalOptions(props)} list={useMissionOptions()} />;
}

export const ANSWER_CONTROLS: Record<Question['kind'], ComponentType<AnswerProps>> = {
  sheet: SheetAnswer,
  dateOrder: DateOrderAnswer,
  decimalMark: AmountAnswer,
  week: WeekAnswer,
  code: CodeAnswer,
  role: WordAnswer,
  active: WordAnswer,
  namesake: NamesakeAnswer,
  person: PersonAnswer,
  site: SiteAnswer,
  client: ClientAnswer,
  segment: SegmentAnswer,
  mission: MissionAnswer,
};
