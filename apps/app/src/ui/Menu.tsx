import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconType } from './Icon';
import { onKeys } from './keys';
import { Stack } from './Layout';
import { Popover, usePopover } from './Popover';
import { Text, TextOrView } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  /** A second line: what it does, or why it is disabled. */
  hint?: string;
  icon?: IconType;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Trigger {
  ref: Ref<View>;
  onPress: () => void;
  'aria-expanded': boolean;
}

interface MenuProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'iconOnly' | 'variant' | 'size' | 'loading'
> {
  /** Falsy items are left out, so that `mayEdit && {...}` works. */
  items: readonly (MenuItem | false | null | undefined)[];
  /** Draws a control of your own in place of the button. */
  renderTrigger?: (trigger: Trigger) => ReactNode;
}

function MenuItems({ items, onClose }: { items: MenuItem[]; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const views = useRef(new Map<MenuItem['label'], View | null>());
  const enabled = items.filter((item) => !item.disabled);
  const focused = useRef(0);
  const move = (step: number): void => {
    const next = enabled.at((focused.current + step) % enabled.length);
    if (next) views.current.get(next.label)?.focus();
  };
  return (
    <View
      role="menu"
      style={styles.menu}
      {...onKeys({ ArrowDown: () => move(1), ArrowUp: () => move(-1) })}
    >
      {items.map((item) => (
        <Touchable
          key={item.label}
          role="menuitem"
          ref={(view) => void views.current.set(item.label, view)}
          disabled={item.disabled}
          onFocus={() => (focused.current = enabled.indexOf(item))}
          onPress={() => {
            onClose();
            item.onPress();
          }}
          style={styles.item}
        >
          {item.icon && <Icon icon={item.icon} tone={item.danger ? 'danger' : 'muted'} />}
          <Stack gap="none" grow>
            <Text tone={item.disabled ? 'muted' : item.danger ? 'danger' : 'primary'}>
              {item.label}
            </Text>
            <TextOrView variant="caption" tone="muted">
              {item.hint}
            </TextOrView>
          </Stack>
        </Touchable>
      ))}
    </View>
  );
}

export function Menu({ items, renderTrigger, ...button }: MenuProps): ReactNode {
  const { ref, anchor, open, close } = usePopover();
  const present = items.filter((item) => !!item);
  if (present.length === 0) return null;
  const trigger = { ref, onPress: open, 'aria-expanded': anchor !== null };
  const marks = button.iconOnly ? { icon: button.icon ?? Ellipsis } : { iconAfter: ChevronDown };
  return (
    <>
      {renderTrigger ? renderTrigger(trigger) : <Button {...button} {...marks} {...trigger} />}
      {anchor && (
        <Popover title={button.label} anchor={anchor} onClose={close}>
          <ScrollView>
            <MenuItems items={present} onClose={close} />
          </ScrollView>
        </Popover>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space, radius, size, isPhone }) => ({
  menu: { padding: space.xs, paddingBottom: isPhone ? space.lg : space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isPhone ? space.md : space.sm,
    minHeight: isPhone ? size.large : size.control,
    paddingHorizontal: isPhone ? space.md : space.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
}));
