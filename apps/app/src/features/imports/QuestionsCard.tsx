import { ANSWERS, type Question } from '@timesheet/core/api/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { ANSWER_CONTROLS } from './AnswerPickers';
import { useQuestionText } from './question-text';
import { useTransferText } from './transfer';
import type { ReviewProps } from './use-import';

const MANY_STRANGERS = 5;

const useStyles = makeStyles(({ isPhone }) => ({
  question: isPhone ? { flexDirection: 'column', alignItems: 'stretch' } : {},
  wording: isPhone ? {} : { flex: 1 },
}));

/** A site or a client that nobody has heard of is most likely a new one. */
function withCreation(question: Question): Question {
  const { kind, text, options, suggestion } = question;
  const isUnknown = (kind === 'site' || kind === 'client') && text !== '' && options.length === 0;
  return { ...question, suggestion: isUnknown ? ANSWERS.create + text : suggestion };
}

function QuestionRow({
  question,
  flow,
}: { question: Question } & Pick<ReviewProps, 'flow'>): ReactNode {
  const t = useQuestionText();
  const styles = useStyles();
  const { id, kind, text, row, column, answer } = question;
  const prompt = text ? t(kind, { text }) : t(kind === 'site' ? 'noSite' : 'noPerson');
  const Control = ANSWER_CONTROLS[kind];
  // An answer shows at once, and goes again if the server has not taken it.
  const value = answer || flow.busy ? (flow.answers[id] ?? answer) : undefined;
  return (
    <Row role="group" aria-label={prompt} gap="md" padding="lg" style={styles.question}>
      <Row gap="md" style={styles.wording}>
        <Icon
          icon={answer ? CircleCheck : CircleQuestionMark}
          tone={answer ? 'success' : 'warning'}
          size={20}
        />
        <Stack gap="none" grow>
          <Text variant="strong">{prompt}</Text>
          {kind !== 'sheet' && (
            <Text variant="caption" tone="secondary">
              {[t('place', { row }), column].filter(Boolean).join(', ')}
            </Text>
          )}
        </Stack>
      </Row>
      <Control
        question={question}
        label={prompt}
        value={value || undefined}
        onAnswer={(given) => flow.answer({ [id]: given })}
      />
    </Row>
  );
}

export function QuestionsCard({ flow, review }: ReviewProps): ReactNode {
  const t = useQuestionText();
  const transferText = useTransferText();
  const setParams = useSetParams<'kind'>();
  const isAdmin = useSession().user.role === 'admin';
  const questions = isAdmin ? review.questions.map(withCreation) : review.questions;
  const open = questions.filter(({ answer }) => !answer);
  const suggested = open.flatMap(({ id, suggestion }) =>
    suggestion ? [[id, suggestion] as const] : [],
  );
  const strangers = open.filter(({ kind, options }) => kind === 'person' && options.length === 0);

  return (
    <>
      {strangers.length >= MANY_STRANGERS && (
        <Banner
          tone="warning"
          message={t('strangers')}
          action={
            isAdmin && (
              <Button
                label={transferText('people')}
                onPress={() => setParams({ kind: 'people' })}
              />
            )
          }
        />
      )}
      <Card
        flush
        title={t('title')}
        subtitle={
          open.length > 0 ? t('open', { count: review.openQuestionCount }) : t('allAnswered')
        }
        action={
          suggested.length > 1 && (
            <Button
              size="small"
              label={t('acceptAll', { count: suggested.length })}
              onPress={() => flow.answer(Object.fromEntries(suggested))}
            />
          )
        }
      >
        {questions.map((question) => (
          <QuestionRow key={question.id} question={question} flow={flow} />
        ))}
      </Card>
    </>
  );
}
