import type { PersonWeek } from '@timesheet/core/api/approvals';
import type { Entry } from '@timesheet/core/api/entries';
import { hasRole, PLANNERS } from '@timesheet/core/roles';
import type { LocalDate } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFlagText } from '../entries/flag-text';
import { LOOKS, marksOn, useStandingText, type DayMark } from './day-marks';
import { useApprovalsText } from './text';

interface DayCellProps {
  person: PersonWeek;
  date: LocalDate;
  openId: string | undefined;
  onOpen: (entry: Entry) => void;
}

function Tile({ mark, person, date, openId, onOpen }: DayCellProps & { mark: DayMark }): ReactNode {
  const styles = useStyles();
  const { color, isPhone } = useTheme();
  const t = useApprovalsText();
  const flagText = useFlagText();
  const format = useFormat();
  const go = useGo();
  const { user } = useSession();
  const { entry, standing, plannedMin } = mark;
  const { tone, icon } = LOOKS[standing];
  const word = useStandingText()(standing);

  const planned = plannedMin === undefined ? undefined : format.hours(plannedMin);
  const worked = entry?.clockOut ? format.hours(entry.workedMin) : undefined;
  const against = planned && entry ? t('ofPlanned', { hours: planned }) : planned;
  const flags =
    standing === 'flagged' ? entry?.flags.map((flag) => flagText(flag)).join(', ') : undefined;
  const label = [person.name, format.date(date), word, worked, against, flags]
    .filter(Boolean)
    .join(', ');
  const shownMin = worked ? entry?.workedMin : standing === 'planned' && plannedMin;
  const bareFigure = typeof shownMin === 'number' ? format.number(shownMin / 60, 2) : '–';

  const isClockedIn = entry?.status === 'open';
  const headline = isClockedIn ? format.time(entry.clockIn, entry.timeZone) : (worked ?? word);

  const frame = [
    styles.tile,
    entry
      ? { backgroundColor: color[tone].soft }
      : [styles.awaited, { borderColor: color[tone].border }],
    !!entry && entry.id === openId && styles.open,
  ];
  const content = (
    <>
      <View style={styles.headline}>
        <Text
          tone={tone}
          variant={isPhone ? 'micro' : 'label'}
          weight={entry ? '600' : '500'}
          tabular
          numberOfLines={1}
        >
          {isPhone ? bareFigure : headline}
        </Text>
        {icon && (isPhone || !!entry) && <Icon icon={icon} tone={tone} size={isPhone ? 16 : 13} />}
      </View>
      {!isPhone && (
        <Text tone={tone} variant="micro" weight="400" numberOfLines={1}>
          {isClockedIn ? word : (flags ?? against ?? word)}
        </Text>
      )}
    </>
  );
  const canFill = standing === 'noPunch' && hasRole(user, PLANNERS);
  if (!entry && !canFill) {
    return (
      <View accessible role="img" aria-label={label} style={frame}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => (entry ? onOpen(entry) : go('weekSheet', { date, search: person.name }))}
      style={frame}
    >
      {content}
    </Touchable>
  );
}

export function DayCell(cell: DayCellProps): ReactNode {
  return (
    <Stack gap="xxs" style={useStyles().cell}>
      {marksOn(cell.date, cell.person).map((mark, index) => (
        <Tile key={mark.entry?.id ?? index} mark={mark} {...cell} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, size, isPhone }) => ({
  cell: { alignSelf: 'stretch', marginHorizontal: isPhone ? 1 : -6 },
  tile: {
    justifyContent: 'center',
    minHeight: isPhone ? size.control : size.large,
    paddingHorizontal: isPhone ? 0 : 5,
    borderRadius: isPhone ? 10 : 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  awaited: { borderStyle: 'dashed' },
  open: { borderColor: color.border.focus, boxShadow: `0 0 0 1px ${color.border.focus}` },
  headline: isPhone
    ? { alignItems: 'center', gap: space.xxs }
    : { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
