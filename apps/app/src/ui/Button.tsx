import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Stack } from './Layout';
import type { Palette } from './palette';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Paint {
  ink: string;
  fill?: string;
  edge?: string;
}

const solid = (tone: Palette['neutral']): Paint => ({ ink: tone.onSolid, fill: tone.solid });
const outlined = (color: Palette, ink: string): Paint => ({
  ink,
  fill: color.surface.base,
  edge: color.border.default,
});

const PAINTS = {
  primary: (color) => solid(color.brand),
  success: (color) => solid(color.success),
  danger: (color) => solid(color.danger),
  inverse: (color) => ({ ink: color.text.onInverse, fill: color.surface.inverse }),
  secondary: (color) => outlined(color, color.text.primary),
  successOutline: (color, isPhone) =>
    isPhone
      ? { ink: color.success.text, fill: color.success.soft, edge: color.success.border }
      : outlined(color, color.success.text),
  dangerOutline: (color) => outlined(color, color.danger.text),
  ghost: (color) => ({ ink: color.text.secondary }),
  link: (color) => ({ ink: color.brand.text }),
} satisfies Record<string, (color: Palette, isPhone: boolean) => Paint>;

type ButtonSize = 'small' | 'control' | 'large';

/** Lets a container size its buttons. In a phone's footer they are large and share the width. */
export const ButtonSizeContext = createContext<ButtonSize | 'footer' | 'heading'>('control');

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof PAINTS;
  size?: ButtonSize;
  icon?: IconType;
  iconAfter?: IconType;
  /** Keeps the label for screen readers alone. */
  iconOnly?: boolean;
  loading?: boolean;
  /** Disables the button and shows why beside it. */
  disabledReason?: string | null | false;
  /** Takes the room left in a row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  size,
  icon,
  iconAfter,
  iconOnly,
  loading,
  disabled,
  disabledReason,
  grow,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const place = use(ButtonSizeContext);
  const sizeName = size ?? (place === 'footer' ? 'large' : place === 'heading' ? 'small' : place);
  const grows = grow ?? (place === 'footer' && !iconOnly);
  const isOff = Boolean(disabled) || Boolean(disabledReason);
  const paint: Paint = PAINTS[variant](theme.color, theme.isPhone);
  const { ink, fill, edge }: Paint = isOff
    ? { ink: theme.color.text.muted, fill: paint.fill && theme.color.surface.sunken }
    : paint;
  const height = theme.size[sizeName];
  const iconSize = theme.isPhone && !iconOnly ? 20 : theme.size.icon;

  const button = (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      aria-busy={loading}
      disabled={isOff}
      // A busy button ignores presses but stays enabled, or it would drop the keyboard's focus.
      onPress={loading ? undefined : onPress}
      {...rest}
      style={[
        styles.button,
        sizeName === 'small' && styles.small,
        iconOnly && styles.iconOnly,
        place === 'heading' && paint.fill === undefined && styles.flushRight,
        edge !== undefined && theme.shadow.control,
        isOff && fill === undefined && styles.dimmed,
        {
          minHeight: height,
          minWidth: height,
          backgroundColor: fill,
          borderColor: edge ?? 'transparent',
        },
        grows && styles.grow,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} size={theme.isPhone ? 'small' : iconSize} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={iconSize} />
      )}
      {!iconOnly && (
        <Text
          variant={sizeName === 'small' ? 'label' : 'body'}
          weight={theme.isPhone ? '600' : '500'}
          color={ink}
          align="center"
        >
          {label}
        </Text>
      )}
      {iconAfter && <Icon icon={iconAfter} color={ink} size={iconSize - 2} />}
    </Touchable>
  );
  if (!disabledReason) return button;
  return (
    <Stack style={[styles.explained, grows && styles.grow]}>
      <Text variant="caption" tone="muted" align="center">
        {disabledReason}
      </Text>
      {button}
    </Stack>
  );
}

export function IconButton(props: ButtonProps & { icon: IconType }): ReactNode {
  return <Button iconOnly {...props} />;
}

const useStyles = makeStyles(({ space, radius, isPhone }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isPhone ? space.sm : 6,
    maxWidth: '100%',
    paddingHorizontal: isPhone ? space.lg : space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { paddingHorizontal: isPhone ? space.md : space.sm, gap: isPhone ? 6 : space.xs },
  flushRight: { marginRight: isPhone ? -space.md : -space.sm },
  iconOnly: { paddingHorizontal: 0 },
  dimmed: { opacity: 0.45 },
  grow: { flexGrow: 1, flexShrink: 1 },
  explained: isPhone
    ? { gap: space.sm }
    : { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
}));
