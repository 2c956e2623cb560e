import { addDays, monthOf, type DateRange } from '@timesheet/core/time/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n/format';
import { IconButton } from './Button';
import { Row } from './Layout';
import { capitalised, Text } from './Text';
import { makeStyles } from './theme';
import { useKitText } from './words';

type Unit = 'day' | 'week' | 'month';

interface PeriodStepperProps {
  unit: Unit;
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** Two arrows alone, where the screen's subtitle already names the period. */
  arrowsOnly?: boolean;
  /** After the period's name, such as its week number. */
  note?: string;
}

function stepped({ from, to }: DateRange, unit: Unit, direction: 1 | -1): DateRange {
  if (unit === 'month') return monthOf(addDays(direction > 0 ? to : from, direction));
  const days = direction * (unit === 'week' ? 7 : 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}

export function PeriodStepper({
  unit,
  value,
  onChange,
  arrowsOnly,
  note,
}: PeriodStepperProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const t = useKitText();
  const variant = arrowsOnly ? 'secondary' : 'ghost';
  const name =
    unit === 'week'
      ? format.range(value, 'year')
      : format.date(value.from, unit === 'month' ? 'month' : 'medium');
  return (
    <Row gap={arrowsOnly ? 'sm' : 'none'} style={!arrowsOnly && styles.frame}>
      <IconButton
        icon={ChevronLeft}
        variant={variant}
        label={t(`previous_${unit}`)}
        onPress={() => onChange(stepped(value, unit, -1))}
        style={!arrowsOnly && styles.arrow}
      />
      {!arrowsOnly && (
        <View style={styles.name}>
          <Text aria-live="polite" weight="500" align="center" numberOfLines={1}>
            {capitalised(name)}
            {note ? <Text tone="muted" weight="400">{`\u2002${note}`}</Text> : null}
          </Text>
        </View>
      )}
      <IconButton
        icon={ChevronRight}
        variant={variant}
        label={t(`next_${unit}`)}
        onPress={() => onChange(stepped(value, unit, 1))}
        style={!arrowsOnly && styles.arrow}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ color, space, radius, shadow, isPhone }) => ({
  frame: {
    width: isPhone ? '100%' : undefined,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
    ...shadow.control,
  },
  arrow: { margin: -1 },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: 124,
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: color.border.default,
  },
}));
