import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from './theme';

interface Segment {
  value: number;
  tone?: Tone;
  color?: string;
}

interface ProgressBarProps extends Partial<Segment> {
  /** What is measured, for screen readers. */
  label: string;
  max?: number;
  /** Several parts side by side, in place of one `value`. */
  segments?: readonly Segment[];
  trackColor?: string;
}

export function ProgressBar({
  label,
  value = 0,
  max = 1,
  tone,
  color,
  segments,
  trackColor,
}: ProgressBarProps): ReactNode {
  const theme = useTheme();
  const parts = (segments ?? [{ value, tone, color }]).filter((part) => part.value > 0);
  const total = parts.reduce((sum, part) => sum + part.value, 0);
  const percentOf = (amount: number): number => (100 * amount) / (Math.max(max, total) || 1);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(total))}
      style={[useStyles().track, { backgroundColor: trackColor ?? theme.color.chart.track }]}
    >
      {parts.map((part, index) => (
        <View
          key={index}
          style={{
            width: `${percentOf(part.value)}%`,
            flexShrink: 1,
            borderRadius: theme.radius.bar,
            backgroundColor: part.color ?? theme.color[part.tone ?? 'brand'].solid,
          }}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius, isPhone }) => ({
  track: {
    flexDirection: 'row',
    gap: space.xxs,
    width: '100%',
    flexShrink: 1,
    height: isPhone ? 10 : 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
}));
