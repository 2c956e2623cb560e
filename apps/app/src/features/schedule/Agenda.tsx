import type { Absence } from '@timesheet/core/api/absences';
import { placeOf } from '@timesheet/core/shifts/place';
import { covers, datesIn, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Dot } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAbsenceName } from '../absences/text';
import { shiftHue } from './shift-look';
import { useScheduleText } from './text';
import type { MyShift } from './use-my-week';

const NAMED_COLLEAGUES = 2;

function ShiftCard({
  shift,
  today,
  onPress,
}: {
  shift: MyShift;
  today: LocalDate;
  onPress: () => void;
}): ReactNode {
  const t = useScheduleText();
  const format = useFormat();
  const styles = useStyles();
  const hue = shiftHue(useTheme(), shift);
  const isPast = dateIn(shift.end, shift.timeZone) < today;
  const ink = isPast ? undefined : hue.text;
  const firstNames = shift.colleagues.map(({ userName }) => userName?.split(' ')[0]);
  const count = firstNames.length - NAMED_COLLEAGUES;
  const details = [
    shift.breakMin > 0 ? t('break', { minutes: format.minutes(shift.breakMin) }) : t('noBreak'),
    firstNames.length > 0 &&
      t(count > 0 ? 'withMore' : 'with', {
        names: firstNames.slice(0, NAMED_COLLEAGUES).join(', '),
        count,
      }),
    shift.offer && t('offered'),
  ];
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.card,
        !isPast && { backgroundColor: hue.fill, borderColor: hue.border },
        shift.workDate === today && styles.today,
      ]}
    >
      <Row wrap justify="between">
        <Text variant={isPast ? 'strong' : 'heading'} tone="secondary" color={ink}>
          {format.timeRange(shift.start, shift.end, shift.timeZone)}
        </Text>
        <Text weight={isPast ? '400' : '600'} tone="muted" color={ink}>
          {format.hours(shift.plannedMin)}
        </Text>
      </Row>
      <Row>
        {isPast && <Dot shape="square" color={hue.border} />}
        <Text
          variant="caption"
          weight={isPast ? '400' : '600'}
          tone="secondary"
          color={ink}
          numberOfLines={isPast ? 1 : undefined}
        >
          {placeOf(shift)}
        </Text>
      </Row>
      {!isPast && (
        <Text variant="caption" color={ink}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      )}
      {!isPast && shift.note ? (
        <Text variant="caption" color={ink} numberOfLines={2}>
          {shift.note}
        </Text>
      ) : null}
    </Touchable>
  );
}

function DayLabel({ from, to, today }: DateRange & { today: LocalDate }): ReactNode {
  const t = useScheduleText();
  const format = useFormat();
  const tone = from === today && to === today ? 'brand' : from < today ? 'muted' : 'primary';
  return (
    <Stack gap="none" align="center" justify="center" style={useStyles().label}>
      {from === to ? (
        <>
          <Text variant="micro" tone={tone}>
            {from === today ? t('today') : format.date(from, 'weekday')}
          </Text>
          <Text variant="heading" tone={tone}>
            {Number(from.slice(8))}
          </Text>
        </>
      ) : (
        [from, to].map((date) => (
          <Text key={date} variant="micro" tone="secondary" align="center">
            {format.date(date, 'day')}
          </Text>
        ))
      )}
    </Stack>
  );
}

interface AgendaProps {
  week: DateRange;
  shifts: MyShift[];
  absences: Absence[];
  onOpen: (shiftId: string) => void;
}

interface Stretch extends DateRange {
  shifts: MyShift[];
  absence: Absence | undefined;
}

/** Each day with shifts stands alone. The free days between them are taken together. */
function stretchesOf({ week, shifts, absences }: AgendaProps): Stretch[] {
  const stretches: Stretch[] = [];
  for (const date of datesIn(week)) {
    const own = shifts.filter(({ workDate }) => workDate === date);
    const absence = absences.find((candidate) => covers(candidate, date));
    const last = stretches.at(-1);
    if (own.length === 0 && last?.shifts.length === 0 && last.absence === absence) last.to = date;
    else stretches.push({ from: date, to: date, shifts: own, absence });
  }
  return stretches;
}

export function Agenda(props: AgendaProps): ReactNode {
  const t = useScheduleText();
  const styles = useStyles();
  const today = useToday();
  const nameOf = useAbsenceName();
  return (
    <Stack gap="sm">
      {stretchesOf(props).map(({ from, to, shifts, absence }) => (
        <Row key={from} gap="xs" align="stretch">
          <DayLabel from={from} to={to} today={today} />
          <Stack grow gap="sm">
            {shifts.map((shift) => (
              <ShiftCard
                key={shift.id}
                shift={shift}
                today={today}
                onPress={() => props.onOpen(shift.id)}
              />
            ))}
            {(absence !== undefined || shifts.length === 0) && (
              <View style={[styles.card, styles.free]}>
                <Text tone="secondary">
                  {absence
                    ? nameOf(absence)
                    : t(props.shifts.length > 0 ? 'noShifts' : 'noShiftsThisWeek')}
                </Text>
              </View>
            )}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, radius, isPhone }) => ({
  label: { width: 50 },
  card: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: isPhone ? radius.shift : radius.card,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  today: { borderWidth: 2 },
  free: { paddingVertical: space.lg, backgroundColor: 'transparent' },
}));
