import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '../i18n/format';
import { Button, IconButton } from './Button';
import type { DateInputProps } from './date-input-props';
import { Icon } from './Icon';
import { fieldBox } from './Input';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';
import { useKitText } from './words';

/** The system's calendar. It runs in UTC, so that the device's zone cannot shift the day. */
export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  clearable,
  invalid,
  disabled,
}: DateInputProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const t = useKitText();
  const [shownDate, setShownDate] = useState<Date | null>(null);
  const text = value ? format.date(value, 'year') : t('choose');
  const close = (): void => setShownDate(null);
  const pick = (date: Date): void => {
    close();
    onChange(date.toISOString().slice(0, 10));
  };
  const calendar = shownDate && (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      timeZoneName="UTC"
      value={shownDate}
      minimumDate={min ? new Date(min) : undefined}
      maximumDate={max ? new Date(max) : undefined}
      onValueChange={(_event, date) => pick(date)}
      onDismiss={close}
    />
  );
  return (
    <Row>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text }}
        disabled={disabled}
        onPress={() => setShownDate(value ? new Date(value) : new Date())}
        style={[fieldBox(theme, invalid), { flex: 1, flexDirection: 'row', alignItems: 'center' }]}
      >
        <Text grow tone={value ? 'primary' : 'muted'}>
          {text}
        </Text>
        <Icon icon={Calendar} size={20} tone="muted" />
      </Touchable>
      {clearable && value !== '' && (
        <IconButton icon={X} label={t('clearDate')} variant="ghost" onPress={() => onChange('')} />
      )}
      {shownDate && Platform.OS === 'ios' ? (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button variant="primary" label={t('done')} onPress={() => pick(shownDate)} />}
        >
          {calendar}
        </Sheet>
      ) : (
        calendar
      )}
    </Row>
  );
}
