import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n/format';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme, type Tone } from './theme';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconType;
}

/** A status or a flag. It always has a word: colour alone says nothing to some people. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactNode {
  const { color, size } = useTheme();
  const styles = useStyles();
  const ink = color[tone].text;
  return (
    <View style={styles.hug}>
      <View style={[styles.chip, { backgroundColor: color[tone].soft }]}>
        {icon && <Icon icon={icon} size={size.smallIcon} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Count({ value, tone = 'brand' }: { value: number; tone?: Tone }): ReactNode {
  const { color } = useTheme();
  return (
    <View style={[useStyles().count, { backgroundColor: color[tone].soft }]}>
      <Text variant="micro" weight="600" tone={tone} tabular>
        {useFormat().number(value)}
      </Text>
    </View>
  );
}

interface DotProps {
  color: string;
  /** A square marks a mission, a ring someone who is awaited. */
  shape?: 'round' | 'square' | 'ring';
}

export function Dot({ color, shape = 'round' }: DotProps): ReactNode {
  const styles = useStyles();
  const paint = { borderColor: color, backgroundColor: shape === 'ring' ? undefined : color };
  return <View style={[styles.dot, shape === 'square' && styles.square, paint]} />;
}

const useStyles = makeStyles(({ space, radius, size, isPhone }) => ({
  // Keeps the chip as wide as its word, in a row and in a column.
  hug: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    minHeight: size.chip,
    paddingHorizontal: isPhone ? 10 : 7,
    borderRadius: radius.chip,
  },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  dot: {
    width: isPhone ? 10 : 8,
    height: isPhone ? 10 : 8,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  square: { borderRadius: 2 },
}));
