import type { Shift } from '@timesheet/core/api/shifts';
import { groupBy } from '@timesheet/core/lists';
import { datesIn, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { shiftHue } from './shift-look';
import { useScheduleText } from './text';

interface WeekStripProps {
  week: DateRange;
  chosen: LocalDate;
  shifts: Pick<Shift, 'workDate' | 'siteId' | 'missionId'>[];
  onChoose: (date: LocalDate) => void;
}

export function WeekStrip({ week, chosen, shifts, onChoose }: WeekStripProps): ReactNode {
  const t = useScheduleText();
  const theme = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const byDate = groupBy(shifts, ({ workDate }) => workDate);
  return (
    <Row role="tablist" aria-label={format.range(week)} gap="none" style={styles.strip}>
      {datesIn(week).map((date) => {
        const own = byDate.get(date) ?? [];
        const isChosen = date === chosen;
        const ink = isChosen
          ? theme.color.brand.onSolid
          : date === today
            ? theme.color.brand.text
            : undefined;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isChosen}
            aria-label={`${format.date(date, 'long')}, ${t('shifts', { count: own.length })}`}
            style={[styles.day, isChosen && styles.chosen]}
            onPress={() => onChoose(date)}
          >
            <Text variant="micro" tone="secondary" color={ink} numberOfLines={1}>
              {format.date(date, 'weekday')}
            </Text>
            <Text variant="heading" tone={own.length > 0 ? 'primary' : 'muted'} color={ink}>
              {Number(date.slice(8))}
            </Text>
            <View
              style={[
                styles.dot,
                own[0] && { backgroundColor: isChosen ? ink : shiftHue(theme, own[0]).border },
              ]}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  strip: {
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: 10,
    borderRadius: radius.card - space.xs,
  },
  chosen: { backgroundColor: color.brand.solid },
  dot: { width: 7, height: 7, marginTop: space.xxs, borderRadius: radius.pill },
}));
