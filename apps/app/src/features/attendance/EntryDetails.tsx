import type { Entry } from '@timesheet/core/api/entries';
import { hasRole, PAYROLL } from '@timesheet/core/roles';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Chip, Dot } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { capitalised, Text } from '../../ui/Text';
import { hueOf, makeStyles, useTheme } from '../../ui/theme';
import { EntryArithmetic } from '../entries/EntryArithmetic';
import { FlagChip } from '../entries/EntryFlags';
import { EntryHistory } from '../entries/EntryHistory';
import { EntryStatusChip } from '../entries/EntryStatusChip';
import { useFlagText } from '../entries/flag-text';
import { ProposedTimes } from '../entries/ProposedTimes';
import { useEntriesText } from '../entries/text';
import { LabourWarnings } from '../labour/LabourWarnings';
import { DayTimeline } from './DayTimeline';
import { useDecisionText } from './decision-text';
import { differenceOf } from './difference';
import { DistanceCard } from './DistanceCard';
import { useDecisions } from './use-decisions';

function Heading({ entry }: { entry: Entry }): ReactNode {
  const words = useEntriesText();
  const hue = hueOf(useTheme(), entry.missionId ?? entry.siteId);
  const what = entry.kind === 'travel' ? words('travel') : entry.missionTitle;
  return (
    <Row gap="md">
      <Avatar name={entry.userName} size={40} />
      <Stack gap="none" grow>
        <Text variant="action" level={3}>
          {entry.userName}
        </Text>
        <Row gap="xs">
          <Dot shape="square" color={hue.border} />
          <Text variant="caption" tone="muted">
            {[what, entry.siteName].filter(Boolean).join(' · ')}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

function Figures({ entry: { workedMin, cost, rebillAmount } }: { entry: Entry }): ReactNode {
  const styles = useStyles();
  const t = useDecisionText();
  const words = useEntriesText();
  const format = useFormat();
  const figures = [
    { label: words('worked'), value: format.hours(workedMin) },
    cost !== undefined && { label: t('cost'), value: format.money(cost) },
    !!rebillAmount && { label: t('rebillable'), value: format.money(rebillAmount) },
  ].filter((figure) => figure !== false);
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }, index) => (
        <View key={label} style={[styles.figure, index > 0 && styles.ruled]}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="strong" tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Standing({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const words = useEntriesText();
  const go = useGo();
  const canCarry = hasRole(useSession().user, PAYROLL) && !entry.paid;
  return (
    <Stack gap="sm">
      <Row wrap>
        <EntryStatusChip status={entry.status} />
        {entry.carried && <Chip label={words('carried')} />}
        <Text variant="caption" tone="muted">
          {entry.deciderName}
        </Text>
      </Row>
      {entry.rejectReason !== null && <Text>{entry.rejectReason}</Text>}
      <ProposedTimes entry={entry} />
      {entry.locked && (
        <Banner
          icon={Lock}
          message={t(entry.paid ? 'paidHint' : 'lockedHint')}
          action={canCarry && <Button label={t('openPayroll')} onPress={() => go('payroll')} />}
        />
      )}
    </Stack>
  );
}

/** The distance card explains being off-site. */
function FlagReasons({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const flagText = useFlagText();
  const { rightsOn, ask } = useDecisions();
  return entry.flags
    .filter((flag) => flag !== 'off_site')
    .map((flag) => (
      <Stack key={flag} gap="xs" align="start">
        <FlagChip flag={flag} entry={entry} />
        <Text variant="caption" tone="secondary">
          {flagText(`${flag}.why`)}
        </Text>
        {flag === 'conflict' && rightsOn(entry).keep && (
          <Button size="small" label={t('keep')} onPress={() => ask('keep', entry)} />
        )}
      </Stack>
    ));
}

export function EntryDetails({ entry }: { entry: Entry }): ReactNode {
  const t = useDecisionText();
  const format = useFormat();
  const difference = differenceOf(entry);
  return (
    <>
      <Heading entry={entry} />
      {entry.clockOut !== null && <Figures entry={entry} />}
      {(entry.status !== 'submitted' || entry.locked || entry.carried) && (
        <Standing entry={entry} />
      )}
      <Section
        title={capitalised(format.date(entry.workDate))}
        action={!!difference && t('vsPlan', { difference: format.signedMinutes(difference) })}
      >
        <DayTimeline entry={entry} />
        <EntryArithmetic entry={entry} />
      </Section>
      <FlagReasons entry={entry} />
      <LabourWarnings warnings={entry.warnings} />
      <DistanceCard entry={entry} />
      <Section title={t('history')}>
        <EntryHistory entry={entry} />
      </Section>
    </>
  );
}

const useStyles = makeStyles(({ color, space }) => ({
  figures: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: 12,
    borderColor: color.border.default,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  ruled: { borderLeftWidth: 1, borderColor: color.border.subtle },
}));
