import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text, TextOrView } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  checked: boolean | 'mixed';
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The box alone, for a row that is itself the control. */
export function CheckMark({
  checked,
  tone = 'brand',
}: Pick<ToggleProps, 'checked'> & { tone?: 'brand' | 'success' }): ReactNode {
  const { color, isPhone } = useTheme();
  const styles = useStyles();
  const { solid, onSolid } = color[tone];
  return (
    <View style={[styles.box, checked && { backgroundColor: solid, borderColor: solid }]}>
      {checked && (
        <Icon icon={checked === 'mixed' ? Minus : Check} size={isPhone ? 20 : 12} color={onSolid} />
      )}
    </View>
  );
}

function Toggle({
  role,
  label,
  hint,
  hideLabel,
  checked,
  onChange,
  disabled,
}: ToggleProps & { role: 'checkbox' | 'switch' }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={[styles.row, hideLabel && styles.alone, disabled && styles.disabled]}
      hoverStyle={false}
    >
      {role === 'checkbox' && <CheckMark checked={checked} />}
      {!hideLabel && (
        <Stack gap="none" style={styles.words}>
          <Text>{label}</Text>
          <TextOrView variant="caption" tone="muted">
            {hint}
          </TextOrView>
        </Stack>
      )}
      {role === 'switch' && (
        <View style={[styles.rail, checked && styles.railOn]}>
          <View style={styles.knob} />
        </View>
      )}
    </Touchable>
  );
}

export function Checkbox(props: ToggleProps): ReactNode {
  return <Toggle role="checkbox" {...props} />;
}

export function Switch(props: ToggleProps & { checked: boolean }): ReactNode {
  return <Toggle role="switch" {...props} />;
}

const useStyles = makeStyles(({ color, space, radius, size, isPhone }) => {
  const side = isPhone ? 28 : 16;
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: isPhone ? space.md : space.sm,
      minHeight: size.small,
      maxWidth: '100%',
    },
    alone: { minWidth: size.small, justifyContent: 'center' },
    disabled: { opacity: 0.55 },
    words: { flexGrow: 1, flexShrink: 1 },
    box: {
      width: side,
      height: side,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: side / 4,
      borderWidth: isPhone ? 2 : 1,
      borderColor: color.border.input,
      backgroundColor: color.surface.base,
    },
    rail: {
      width: side * 2,
      padding: space.xxs,
      borderRadius: radius.pill,
      backgroundColor: color.border.input,
    },
    railOn: { alignItems: 'flex-end', backgroundColor: color.brand.solid },
    knob: {
      width: side - 2,
      height: side - 2,
      borderRadius: radius.pill,
      backgroundColor: color.brand.onSolid,
    },
  };
});
