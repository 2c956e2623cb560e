import type { Shift } from '@timesheet/core/api/shifts';
import { breakSpans } from '@timesheet/core/entries/worked-time';
import { MINUTE_MS, msBetween, type Instant } from '@timesheet/core/time/instants';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Dot } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text, TextOrView } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import type { ShownEntry } from './shown-entries';
import { useClockText } from './text';
import { useNow } from './use-now';

function breakMsOf({ breaks, clockIn }: ShownEntry, now: Instant): number {
  const spans = breakSpans(breaks, { start: clockIn, end: now });
  return spans.reduce((sum, { start, end }) => sum + msBetween(start, end), 0);
}

function Timer({ ms, color }: { ms: number; color: string }): ReactNode {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return (
    <Text role="timer" variant="timer" color={color} tabular maxFontSizeMultiplier={1.1}>
      {useFormat().duration(Math.floor(seconds / 60))}
      <Text variant="figure">{`:${String(seconds % 60).padStart(2, '0')}`}</Text>
    </Text>
  );
}

/** The running timer: of work less breaks, of the present break, or of a journey. */
export function RunningCard({ entry, shift }: { entry: ShownEntry; shift?: Shift }): ReactNode {
  const { color } = useTheme();
  const styles = useStyles();
  const t = useClockText();
  const format = useFormat();
  const now = useNow(1000);
  const { clockIn, timeZone, plan, siteName } = entry;
  const pause = entry.breaks.find(({ end }) => end === null);
  const isTravel = entry.kind === 'travel';
  const breakMs = breakMsOf(entry, now);

  const atWork = pause
    ? (['warning', 'breakSince'] as const)
    : (['success', 'clockedInAt'] as const);
  const [tone, headline] = isTravel ? (['neutral', 'leftAt'] as const) : atWork;
  const ink = color[tone].onSolid;
  const breakSoFar =
    !pause &&
    breakMs >= MINUTE_MS &&
    t('breakOf', { minutes: format.minutes(Math.round(breakMs / MINUTE_MS)) });
  const about = [isTravel && t('paidTravel'), shift?.missionTitle, breakSoFar]
    .filter(Boolean)
    .join(' · ');
  const span = shift ?? plan;

  return (
    <Stack gap="sm" style={[styles.card, { backgroundColor: color[tone].solid }]}>
      <Row wrap justify="between" style={styles.line}>
        <Row>
          <Dot color={ink} />
          <Text variant="strong" color={ink} aria-live="polite">
            {t(headline, { time: format.time(pause?.start ?? clockIn, timeZone) })}
          </Text>
        </Row>
        <Text variant="label" color={ink} numberOfLines={1}>
          {isTravel ? t('fromSite', { site: siteName }) : siteName}
        </Text>
      </Row>
      <Timer
        color={ink}
        ms={pause ? msBetween(pause.start, now) : msBetween(clockIn, now) - breakMs}
      />
      {span && (
        <ProgressBar
          label={t('shift')}
          value={msBetween(span.start, now)}
          max={msBetween(span.start, span.end)}
          color={ink}
          trackColor={`${ink}47`}
        />
      )}
      {(span || about !== '') && (
        <Row wrap justify="between" style={styles.line}>
          <Text variant="label" color={ink}>
            {about}
          </Text>
          <TextOrView variant="label" color={ink}>
            {span && t('endsAt', { time: format.time(span.end, timeZone) })}
          </TextOrView>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  card: { paddingHorizontal: space.xl, paddingVertical: space.lg, borderRadius: radius.card },
  line: { rowGap: 0 },
}));
