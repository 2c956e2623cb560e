import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Input } from './Input';
import { makeStyles } from './theme';
import { useKitText } from './words';

const PAUSE_MS = 200;

/** Calls back once typing has paused on something other than `settled`. */
export function useTypingPause(
  typed: string,
  settled: string,
  onPause: (typed: string) => void,
): void {
  const notify = useEffectEvent(onPause);
  useEffect(() => {
    if (typed === settled) return undefined;
    const timer = setTimeout(() => notify(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, settled]);
}

interface SearchFieldProps {
  value: string;
  /** Called when typing pauses, so it can go straight into a query. */
  onChange: (search: string) => void;
  label?: string;
  /** As wide as its parent. */
  wide?: boolean;
  /** For a crowded toolbar. */
  narrow?: boolean;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChange,
  label,
  wide,
  narrow,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const t = useKitText();
  const styles = useStyles();
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === value) setDraft(null);
  const typed = draft ?? value;
  useTypingPause(typed, value, onChange);
  const clear = (
    <IconButton
      icon={X}
      label={t('clearSearch')}
      variant="ghost"
      size="small"
      onPress={() => setDraft('')}
    />
  );
  return (
    <View style={[wide ? styles.wide : styles.usual, narrow && styles.narrow]}>
      <Input
        compact
        role="searchbox"
        icon={Search}
        label={label ?? t('search')}
        placeholder={label ?? t('search')}
        value={typed}
        onChangeText={setDraft}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        suffix={typed !== '' && clear}
      />
    </View>
  );
}

const useStyles = makeStyles(({ isPhone }) => ({
  narrow: { width: isPhone ? '100%' : 140 },
  usual: { width: isPhone ? '100%' : 220 },
  wide: { width: '100%', flexShrink: 1 },
}));
