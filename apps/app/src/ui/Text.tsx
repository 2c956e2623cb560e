import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type Theme, type Tone } from './theme';

export type TextTone = keyof Theme['color']['text'] | Tone;

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['type'];
  tone?: TextTone;
  /** For a colour that no tone names, such as a mission's. */
  color?: string;
  weight?: '400' | '500' | '600' | '700';
  align?: 'left' | 'center' | 'right';
  /** Figures of equal width, so that columns line up. */
  tabular?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
  /** Makes it a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

export function toneColor({ color }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'brand':
    case 'success':
    case 'warning':
    case 'danger':
    case 'neutral':
      return color[tone].text;
    default:
      return color.text[tone];
  }
}

const IsNested = createContext(false);

/** Text inside text inherits whatever it does not set. */
export function Text({
  variant,
  tone,
  color,
  weight,
  align,
  tabular,
  grow,
  level,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const isNested = use(IsNested);
  const ink = color ?? (tone && toneColor(theme, tone));
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        !isNested && styles.base,
        variant && styles[variant],
        tabular && styles.tabular,
        grow && styles.grow,
        rest.numberOfLines !== undefined && styles.clamped,
        ink !== undefined && { color: ink },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? children : <IsNested value>{children}</IsNested>}
    </NativeText>
  );
}

/** French writes weekdays and months in lower case, except at the start of a line. */
export const capitalised = (line: string): string => line.charAt(0).toUpperCase() + line.slice(1);

/** For a slot that takes either words or a view. */
export function TextOrView({ children, ...text }: TextProps): ReactNode {
  const isWords = typeof children === 'string' || typeof children === 'number';
  return isWords ? <Text {...text}>{children}</Text> : children;
}

const useStyles = makeStyles(({ type, color, fontFamily }) => ({
  ...type,
  base: { ...type.body, fontFamily, color: color.text.primary, flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
  // A browser would not shrink it below its longest word.
  clamped: { minWidth: 0 },
}));
