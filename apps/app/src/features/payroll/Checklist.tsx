import type { Check, CheckResult, PayPeriod } from '@timesheet/core/api/pay-periods';
import { unique } from '@timesheet/core/lists';
import { datesOf } from '@timesheet/core/payroll/periods';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CheckIcon from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCheckText } from './check-text';
import { FindingsDialog, useFindingFacts } from './FindingsDialog';
import { MissingNumbersDialog } from './MissingNumbersDialog';

const FIX_LABELS = {
  submitted: 'viewEntries',
  rejected: 'viewEntries',
  open: 'viewEntries',
  no_punch: 'viewShifts',
  no_rate: 'viewPeople',
  no_payroll_number: 'addNumbers',
  unpaid: 'viewEntries',
  no_period: 'viewEntries',
} as const satisfies Record<Check, string>;

function Failed({
  period,
  result: { check, count, examples },
  onList,
}: {
  period: PayPeriod;
  result: CheckResult;
  onList: () => void;
}): ReactNode {
  const t = useCheckText();
  const format = useFormat();
  const styles = useStyles();
  const { color, isPhone, size } = useTheme();
  const go = useGo();
  const factsOf = useFindingFacts();
  const validates = useSession().user.role === 'admin' && check === 'submitted';

  const sole = count === 1 ? examples[0] : undefined;
  const names = unique(examples.map(({ name }) => name)).join(', ');
  const several = count > examples.length ? t('andMore', { names }) : names;
  const detail = sole ? [sole.name, ...factsOf(sole)].join(', ') : several;
  const title = t(check, { count, figure: format.number(count) });
  const inAttendance = check === 'submitted' || check === 'rejected' || check === 'open';
  const fix = inAttendance
    ? (): void => go('attendance', { ...datesOf(period), status: check, entry: sole?.id })
    : onList;
  const mark = (
    <View aria-hidden style={styles.mark}>
      <Text variant="label" weight="700" color={color.warning.onSolid}>
        !
      </Text>
    </View>
  );

  if (isPhone) return <ListRow leading={mark} title={title} subtitle={detail} onPress={fix} />;
  return (
    <Touchable flush onPress={fix} style={styles.failed}>
      {mark}
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      <Text grow tone="muted" numberOfLines={1}>
        {detail}
      </Text>
      <Row gap="xs">
        <Text weight="500" tone="brand">
          {t(inAttendance && sole ? 'openEntry' : validates ? 'submitted.fix' : FIX_LABELS[check])}
        </Text>
        <Icon icon={ArrowRight} tone="brand" size={size.smallIcon} />
      </Row>
    </Touchable>
  );
}

/** What is wrong comes first, each line leading to its fix. What is fine shares one strip. */
export function Checklist({
  period,
  results,
}: {
  period: PayPeriod;
  results: CheckResult[];
}): ReactNode {
  const t = useCheckText();
  const styles = useStyles();
  const { size, isPhone } = useTheme();
  const [listed, setListed] = useState<Check | null>(null);
  const failed = results.filter(({ count }) => count > 0);
  const passed = results.filter(({ count }) => count === 0);
  const rows = failed.map((result) => (
    <Failed
      key={result.check}
      period={period}
      result={result}
      onList={() => setListed(result.check)}
    />
  ));
  const shown = results.find(({ check }) => check === listed);
  const closeDialog = (): void => setListed(null);

  const progress = (
    <Row>
      <Text variant="caption" tone="secondary">
        {t('progress', { done: passed.length, total: results.length })}
      </Text>
      <Row aria-hidden gap="xxs">
        {results.map(({ check }, index) => (
          <View key={check} style={[styles.pip, index < passed.length && styles.pipDone]} />
        ))}
      </Row>
    </Row>
  );
  return (
    <>
      {period.locked ? (
        failed.length > 0 && (
          <Card flush title={t('leftUnpaid')}>
            {rows}
          </Card>
        )
      ) : (
        <Card flush title={t('title')} subtitle={isPhone ? undefined : t('hint')} action={progress}>
          {rows}
          {failed.length === 0 && isPhone && (
            <ListRow leading={<Icon icon={CheckIcon} tone="success" />} title={t('allDone')} />
          )}
          {passed.length > 0 && !isPhone && (
            <Row wrap style={styles.passed}>
              {passed.map(({ check }) => (
                <Row key={check} gap="xs">
                  <Icon icon={CheckIcon} tone="success" size={size.smallIcon} />
                  <Text variant="caption" tone="secondary">
                    {t(`${check}.done`)}
                  </Text>
                </Row>
              ))}
            </Row>
          )}
        </Card>
      )}
      {listed === 'no_payroll_number' ? (
        <MissingNumbersDialog periodId={period.id} onClose={closeDialog} />
      ) : (
        shown && <FindingsDialog period={period} result={shown} onClose={closeDialog} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ color, space, radius, isPhone }) => ({
  failed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 38,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  title: { width: 250 },
  mark: {
    minWidth: isPhone ? 26 : 20,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.warning.solid,
  },
  passed: { columnGap: space.xl, paddingHorizontal: space.xl, paddingVertical: space.md },
  pip: { width: 12, height: 6, borderRadius: radius.pill, backgroundColor: color.chart.track },
  pipDone: { backgroundColor: color.success.solid },
}));
