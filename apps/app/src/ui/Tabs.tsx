import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Count } from './Chip';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface ChoicesProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
  isTabs,
}: ChoicesProps<Value> & { isTabs: boolean }): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const isUnderlined = isTabs && !isPhone;
  const scroller = useRef<ScrollView>(null);
  // A link can choose an option that is past the edge of a phone.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - layout.width), animated: false });
  const group = (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={isUnderlined ? styles.tabs : styles.track}
    >
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(isTabs
              ? { role: 'tab', 'aria-selected': isOn }
              : { role: 'radio', 'aria-checked': isOn })}
            onPress={() => onChange(option.value)}
            onLayout={isOn ? reveal : undefined}
            style={
              isUnderlined
                ? [styles.tab, isOn && styles.tabOn]
                : [styles.segment, isOn && styles.segmentOn]
            }
            hoverStyle={isUnderlined ? !isOn && styles.tabHovered : undefined}
          >
            <Text
              variant={isPhone ? 'label' : 'body'}
              weight={isOn ? '600' : '500'}
              tone={isOn ? 'primary' : 'secondary'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (isOn || !isPhone) && (
              <Count value={option.count} tone={isOn ? 'brand' : 'neutral'} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
  if (!isPhone) return group;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {group}
    </ScrollView>
  );
}

/** Views of one screen: underlined in a desktop's toolbar, a segmented bar on a phone. */
export function Tabs<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  return <Choices {...props} isTabs />;
}

/** One of a few settings. */
export function Segmented<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  return <Choices {...props} isTabs={false} />;
}

const useStyles = makeStyles(({ color, space, radius, size, layout, shadow, scheme, isPhone }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, width: '100%', borderRadius: radius.control },
  scrolled: { flexGrow: 1 },
  track: {
    flexDirection: 'row',
    flexGrow: isPhone ? 1 : 0,
    padding: space.xxs,
    borderRadius: radius.control,
    backgroundColor: isPhone && scheme === 'light' ? color.chart.track : color.surface.sunken,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    gap: 6,
    minHeight: size.small,
    minWidth: size.small,
    paddingHorizontal: isPhone ? 6 : space.md,
    borderRadius: radius.control - space.xxs,
  },
  segmentOn: {
    backgroundColor: color.surface.raised,
    ...shadow.control,
  },
  tabs: { flexDirection: 'row', gap: space.xxl, marginVertical: -space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: layout.toolbar,
    paddingTop: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  tabOn: { borderColor: color.brand.solid },
  tabHovered: { borderColor: color.border.strong },
}));
