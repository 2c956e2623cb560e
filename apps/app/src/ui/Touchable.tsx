import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { onKeys } from './keys';
import { makeStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Defaults to a tint that suits any background. */
  hoverStyle?: StyleProp<ViewStyle>;
  /** Draws the focus ring inside, for something that fills a clipping parent. */
  flush?: boolean;
  ref?: Ref<View>;
  children?: ReactNode;
}

const TOGGLE_ROLES = new Set(['checkbox', 'switch', 'radio', 'tab', 'menuitem']);
export const RING_INSIDE = { dataSet: { ring: 'inside' } };

/** Anything that can be pressed: a button for screen readers, with hover and pressed states. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  hoverStyle,
  flush,
  disabled,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(flush && RING_INSIDE)}
      // The browser presses only buttons on Space.
      {...(TOGGLE_ROLES.has(role) && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed }) => [
        style,
        hovered && !disabled && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = makeStyles(({ color }) => ({
  hovered: { boxShadow: `inset 0 0 0 400px ${color.text.primary}0A` },
  pressed: { opacity: 0.7 },
}));
