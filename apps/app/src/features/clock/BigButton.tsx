import type { ReactNode } from 'react';
import { Icon, type IconType } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { Text, TextOrView } from '../../ui/Text';
import { makeStyles, useTheme, type Theme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export interface BigButtonProps {
  label: string;
  /** A second line: where, or for how many. */
  hint?: string;
  icon: IconType;
  variant: 'primary' | 'inverse' | 'secondary';
  /** Alone in its row, it sets its icon beside a larger label. */
  alone?: boolean;
  disabled?: boolean;
  /** Greys the button out. `disabled` alone does not, since it is also the brief double-tap guard. */
  muted?: boolean;
  onPress: () => void;
}

export function getBigButtonRadius({ isPhone, radius }: Pick<Theme, 'isPhone' | 'radius'>): number {
  return isPhone ? 24 : radius.card;
}

/** A punch button, sized for a gloved thumb. */
export function BigButton({
  label,
  hint,
  icon,
  variant,
  alone,
  muted,
  ...press
}: BigButtonProps): ReactNode {
  const { color, isPhone } = useTheme();
  const styles = useStyles();
  const variantInk = {
    primary: color.brand.onSolid,
    inverse: color.text.onInverse,
    secondary: color.text.primary,
  }[variant];
  const ink = muted ? color.text.muted : variantInk;
  const isLarge = alone && isPhone;
  return (
    <Touchable
      {...press}
      aria-label={hint ? `${label}, ${hint}` : undefined}
      style={[
        styles.button,
        styles[variant],
        muted && styles.muted,
        (alone || !isPhone) && styles.inLine,
      ]}
    >
      <Icon icon={icon} color={ink} size={isPhone ? 30 : 22} />
      <Stack gap="none" style={styles.words}>
        <Text
          variant={isLarge ? 'title' : 'action'}
          color={ink}
          align="center"
          style={isLarge && styles.large}
        >
          {label}
        </Text>
        <TextOrView variant="label" color={ink} align="center" numberOfLines={1}>
          {hint}
        </TextOrView>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, space, radius, isPhone }) => ({
  button: {
    flex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: isPhone ? 112 : 72,
    padding: space.sm,
    borderRadius: getBigButtonRadius({ isPhone, radius }),
  },
  inLine: { flexDirection: 'row', gap: space.md },
  words: { flexShrink: 1, maxWidth: '100%' },
  large: { fontSize: 34, lineHeight: 42 },
  primary: { backgroundColor: color.brand.solid },
  muted: { backgroundColor: color.neutral.border },
  inverse: { backgroundColor: color.surface.inverse },
  secondary: {
    flex: 2,
    backgroundColor: color.surface.base,
    borderWidth: 2,
    borderColor: color.text.primary,
  },
}));
