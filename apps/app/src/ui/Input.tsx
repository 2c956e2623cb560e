import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';
import { Icon, type IconType } from './Icon';
import { TextOrView } from './Text';
import { makeStyles, useTheme, type Theme } from './theme';

export interface InputProps extends TextInputProps {
  /** For screen readers. `Field` draws a visible one. */
  label: string;
  invalid?: boolean;
  icon?: IconType;
  /** A unit or a small button, inside the far end. */
  suffix?: ReactNode;
  /** As low as a button, for a toolbar. */
  compact?: boolean;
  ref?: Ref<TextInput>;
}

/** The box that every kind of field shares. */
export function fieldBox(
  { color, radius, size, space, isPhone }: Theme,
  invalid = false,
): ViewStyle & TextStyle {
  return {
    minHeight: size.field,
    paddingHorizontal: isPhone ? space.md : 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: invalid ? color.danger.solid : color.border.input,
    backgroundColor: color.surface.base,
  };
}

export function Input({
  label,
  invalid,
  icon,
  suffix,
  compact,
  style,
  ...rest
}: InputProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={theme.color.text.muted}
        {...rest}
        style={[
          styles.input,
          invalid && styles.invalid,
          compact && styles.compact,
          rest.multiline && !compact && styles.multiline,
          rest.readOnly && styles.readOnly,
          icon && styles.afterIcon,
          Boolean(suffix) && styles.beforeSuffix,
          style,
        ]}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} tone="muted" size={theme.isPhone ? 20 : 15} />
        </View>
      )}
      <View style={[styles.suffix, typeof suffix === 'string' && styles.unit]}>
        <TextOrView tone="muted">{suffix}</TextOrView>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => {
  const { color, type, space, size, fontFamily, isPhone } = theme;
  return {
    frame: { justifyContent: 'center' },
    input: {
      ...fieldBox(theme),
      width: '100%',
      fontFamily,
      fontSize: type.body.fontSize,
      color: color.text.primary,
    },
    invalid: { borderColor: color.danger.solid },
    compact: { minHeight: size.control, borderColor: color.border.strong },
    multiline: { minHeight: size.field * 2.2, paddingVertical: space.sm, textAlignVertical: 'top' },
    readOnly: { backgroundColor: color.surface.sunken, color: color.text.secondary },
    afterIcon: { paddingLeft: isPhone ? 40 : 32 },
    beforeSuffix: { paddingRight: size.field + space.sm },
    icon: { position: 'absolute', left: isPhone ? space.md : 10, pointerEvents: 'none' },
    suffix: { position: 'absolute', right: space.xxs },
    unit: { right: space.md, pointerEvents: 'none' },
  };
});
