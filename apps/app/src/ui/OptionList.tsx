import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useId, useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useErrorText } from '../i18n/error-text';
import { Dot } from './Chip';
import { Icon } from './Icon';
import { Input } from './Input';
import { keyHandler, onKeys } from './keys';
import { Stack } from './Layout';
import { Text, TextOrView } from './Text';
import { makeStyles, useTheme } from './theme';
import { CheckMark } from './Toggles';
import { Touchable } from './Touchable';
import { useKitText } from './words';

export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line. */
  hint?: string;
  /** A square of colour before the label. */
  color?: string;
}

/** A record's present choice, if it has one, for a select's `known`. */
export function knownOption(value?: string | null, label?: string | null): Option[] {
  return value && label ? [{ value, label }] : [];
}

export interface OptionSource<Value = string> {
  options: readonly Option<Value>[];
  /** Given when the server searches. Without it the options are searched here. */
  onSearch?: (search: string) => void;
  onEndReached?: () => void;
  /** Whether there is anything to choose from at all, whatever is being searched. */
  hasAny?: boolean;
  /** The same, for more than one option. */
  hasMultiple?: boolean;
  loading?: boolean;
  loadError?: unknown;
}

interface OptionListProps<Value> extends OptionSource<Value> {
  label: string;
  chosen: readonly Value[];
  multiple: boolean;
  onPick: (option: Option<Value>) => void;
}

const SEARCHABLE_FROM = 8;
// Only the browser has this role.
const LISTBOX: object = { role: 'listbox' };

/** Searching ignores case, accents and underscores. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();

export function OptionList<Value>({
  label,
  options,
  chosen,
  multiple,
  onPick,
  onSearch,
  onEndReached,
  loading,
  loadError,
}: OptionListProps<Value>): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const t = useKitText();
  const errorText = useErrorText();
  const id = useId();
  const list = useRef<FlatList<Option<Value>>>(null);
  const [search, setSearch] = useState('');
  const [active, setActive] = useState(0);

  const wanted = fold(search.trim());
  const matches = (option: Option<Value>): boolean =>
    fold(`${option.label} ${option.hint ?? ''}`).includes(wanted);
  // Until the server has answered, what is at hand is narrowed here.
  const isFound =
    onSearch && !loading ? (option: Option<Value>): boolean => option.value !== null : matches;
  const shown = wanted === '' ? options : options.filter(isFound);

  const move = (step: number): void => {
    const index = Math.min(Math.max(active + step, 0), shown.length - 1);
    if (index < 0) return;
    setActive(index);
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const pickActive = (): void => {
    const option = shown[active];
    if (option) onPick(option);
  };
  const keys = { ArrowDown: () => move(1), ArrowUp: () => move(-1), Enter: pickActive };
  const pointsAtActive = { 'aria-activedescendant': shown[active] && `${id}-${active}` };
  const type = (typed: string): void => {
    setSearch(typed);
    setActive(0);
    onSearch?.(typed);
  };

  return (
    <>
      {(onSearch !== undefined || options.length >= SEARCHABLE_FROM) && (
        <View style={styles.search}>
          <Input
            compact
            role="searchbox"
            icon={Search}
            label={t('search')}
            placeholder={t('search')}
            autoFocus={!isPhone}
            autoCorrect={false}
            maxLength={100}
            value={search}
            onChangeText={type}
            onKeyPress={keyHandler(keys)}
            aria-controls={id}
            {...pointsAtActive}
          />
        </View>
      )}
      <FlatList
        ref={list}
        id={id}
        {...(Platform.OS === 'web' && LISTBOX)}
        aria-label={label}
        aria-multiselectable={multiple}
        tabIndex={0}
        {...pointsAtActive}
        {...onKeys({ ...keys, ' ': pickActive })}
        data={shown}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        onScrollToIndexFailed={() => list.current?.scrollToEnd()}
        contentContainerStyle={styles.options}
        renderItem={({ item, index }) => {
          const isChosen = chosen.includes(item.value);
          return (
            <Touchable
              id={`${id}-${index}`}
              role="option"
              aria-selected={isChosen}
              tabIndex={-1}
              onPress={() => onPick(item)}
              style={[styles.option, !isPhone && index === active && styles.active]}
            >
              {multiple && <CheckMark checked={isChosen} />}
              {item.color !== undefined && <Dot shape="square" color={item.color} />}
              <Stack gap="none" grow>
                <Text weight={isChosen ? '600' : undefined}>{item.label}</Text>
                <TextOrView variant="caption" tone="secondary" numberOfLines={2}>
                  {item.hint}
                </TextOrView>
              </Stack>
              {isChosen && !multiple && <Icon icon={Check} tone="brand" />}
            </Touchable>
          );
        }}
      />
      {shown.length === 0 && (
        <Text role="status" tone="muted" align="center" style={styles.empty}>
          {loadError ? errorText(loadError) : t(loading ? 'loading' : 'noMatch')}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ color, space, radius, size, isPhone }) => ({
  search: {
    paddingHorizontal: isPhone ? space.lg : space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  options: { padding: space.xs, paddingBottom: isPhone ? space.lg : space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isPhone ? space.md : space.sm,
    minHeight: isPhone ? size.field : size.control,
    paddingHorizontal: isPhone ? space.md : space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  active: { backgroundColor: color.surface.sunken },
  empty: { paddingHorizontal: space.lg, paddingBottom: space.xl, paddingTop: space.sm },
}));
