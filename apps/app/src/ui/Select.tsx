import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconType } from './Icon';
import { fieldBox } from './Input';
import { onKeys } from './keys';
import { OptionList, type Option, type OptionSource } from './OptionList';
import { Popover, usePopover } from './Popover';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useKitText } from './words';

export interface PickerProps<Value> extends OptionSource<Value> {
  label: string;
  /** Shown while nothing is chosen. */
  placeholder?: string;
  /** Names chosen values that the loaded options may lack, as when editing a record. */
  known?: readonly Option<Value>[];
  icon?: IconType;
  /** A button for a toolbar, or a box for a form. */
  look?: 'filter' | 'field';
  invalid?: boolean;
  disabled?: boolean;
}

interface Choosing<Value> {
  chosen: readonly Value[];
  multiple: boolean;
  onPick: (value: Value) => void;
}

const MAX_NAMED = 3;

function Picker<Value>({
  label,
  placeholder,
  known = [],
  icon,
  look = 'filter',
  invalid,
  disabled,
  chosen,
  multiple,
  onPick,
  ...source
}: PickerProps<Value> & Choosing<Value>): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const t = useKitText();
  const id = useId();
  const popover = usePopover();
  // A new search replaces the options, but what was picked from the last one keeps its name.
  const [picked, setPicked] = useState<readonly Option<Value>[]>([]);

  const named = [...source.options, ...picked, ...known];
  const names = chosen
    .slice(0, MAX_NAMED)
    .flatMap((value) => named.find((option) => option.value === value)?.label ?? []);
  const summary =
    names.length === chosen.length ? names.join(', ') : t('chosen', { count: chosen.length });

  const close = (): void => {
    popover.close();
    source.onSearch?.('');
  };
  const pick = (option: Option<Value>): void => {
    setPicked([...picked, option]);
    onPick(option.value);
    if (!multiple) close();
  };
  const isFilter = look === 'filter';
  return (
    <>
      <Touchable
        ref={popover.ref}
        role="combobox"
        aria-label={label}
        aria-expanded={popover.anchor !== null}
        aria-controls={popover.anchor ? id : undefined}
        aria-invalid={invalid}
        accessibilityValue={{ text: summary }}
        disabled={disabled}
        onPress={popover.open}
        {...onKeys({ ' ': popover.open, ArrowDown: popover.open })}
        style={[
          fieldBox(theme, invalid),
          styles.trigger,
          isFilter && styles.filter,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} tone="muted" size={theme.isPhone ? 20 : undefined} />}
        <Text
          numberOfLines={1}
          weight={isFilter ? '500' : undefined}
          tone={summary || isFilter ? 'primary' : 'muted'}
          style={styles.summary}
        >
          {summary || (placeholder ?? t('choose'))}
        </Text>
        <Icon icon={ChevronDown} tone="muted" size={theme.isPhone ? 20 : 14} />
      </Touchable>
      {popover.anchor && (
        <Popover
          title={label}
          anchor={popover.anchor}
          onClose={close}
          minWidth={260}
          footer={multiple && <Button variant="primary" label={t('done')} onPress={close} />}
        >
          <View id={id} style={styles.list}>
            <OptionList
              {...source}
              label={label}
              chosen={chosen}
              multiple={multiple}
              onPick={pick}
            />
          </View>
        </Popover>
      )}
    </>
  );
}

export interface SelectProps<Value> extends PickerProps<Value> {
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value> | null) => void;
  /** Offers to choose nothing, under this name: "All sites", "No client". */
  noneLabel?: string;
}

export function Select<Value = string>({
  value,
  onChange,
  noneLabel,
  options,
  ...picker
}: SelectProps<Value>): ReactNode {
  const none = noneLabel === undefined ? [] : [{ value: null, label: noneLabel }];
  const isEmpty = value === null || value === undefined || value === '';
  const chosen = isEmpty ? none.map(() => null) : [value];
  return (
    <Picker<Value | null>
      {...picker}
      options={[...none, ...options]}
      chosen={chosen}
      multiple={false}
      onPick={onChange}
    />
  );
}

interface MultiSelectProps<Value> extends PickerProps<Value> {
  value: readonly Value[];
  onChange: (value: NoInfer<Value>[]) => void;
}

export function MultiSelect<Value = string>({
  value,
  onChange,
  ...picker
}: MultiSelectProps<Value>): ReactNode {
  const toggle = (item: Value): void =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return <Picker {...picker} chosen={value} multiple onPick={toggle} />;
}

const useStyles = makeStyles(({ color, size, shadow, isPhone }) => ({
  trigger: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  filter: {
    flexShrink: 1,
    minHeight: size.control,
    maxWidth: isPhone ? '100%' : 220,
    borderColor: color.border.default,
    ...shadow.control,
  },
  disabled: { backgroundColor: color.surface.sunken },
  summary: { flexGrow: 1 },
  list: { flexShrink: 1 },
}));
