import { parseTime } from '@timesheet/core/time/parse-time';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../Button';
import { Input, type InputProps } from '../Input';
import { useKitText } from '../words';
import { Field } from './Field';
import { useField, type FieldProps } from './use-field';
import { SubmitContext } from './use-submit';

type TypedFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** An empty field is then null, and not an empty text. An empty number is always null. */
    nullable?: boolean;
  };

interface Conversion<Value> {
  parse: (typed: string) => Value;
  print: (value: Value) => string;
}

/** Shows what was typed for as long as it stands for the form's value, and tidies it on leaving. */
function TypedField<Value, Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  nullable,
  parse,
  print,
  onBlur,
  ...input
}: TypedFieldProps<Values, Output> & Conversion<Value>): ReactNode {
  const field = useField<Value, Values, Output>({ control, name, label, hint });
  const submit = use(SubmitContext);
  const [typed, setTyped] = useState<string | null>(null);
  const read = (text: string): Value | null =>
    nullable && text.trim() === '' ? null : parse(text);
  const value = field.value ?? null;
  const printed = value === null ? '' : print(value);
  return (
    <Field {...field.frame}>
      <Input
        label={label}
        invalid={field.invalid}
        aria-describedby={field.frame.noteId}
        onSubmitEditing={input.multiline ? undefined : submit}
        {...KEEP_FOCUS}
        {...input}
        ref={field.ref}
        value={typed !== null && Object.is(read(typed), value) ? typed : printed}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(read(text));
        }}
        onBlur={(event) => {
          if (!Number.isNaN(value)) setTyped(null);
          field.onBlur();
          onBlur?.(event);
        }}
      />
    </Field>
  );
}

// After Enter the browser would otherwise take the focus from the field that is to be corrected.
const KEEP_FOCUS = Platform.select<object>({ web: { blurOnSubmit: false } });

export function TextField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output>,
): ReactNode {
  return <TypedField {...props} parse={String} print={String} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output>,
): ReactNode {
  const t = useKitText();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      label={t(isShown ? 'conceal' : 'reveal')}
      variant="ghost"
      size="control"
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!isShown}
      suffix={toggle}
      {...props}
    />
  );
}

/** Writes a decimal with the language's own mark. Either mark is read. */
function usePrintDecimal(): (value: number | string) => string {
  const mark = useLanguage() === 'fr' ? ',' : '.';
  // "1,234" reads two ways, so three decimals keep their point.
  return (value) => String(value).replace(/\.(?!\d{3}$)/, mark);
}

function parseNumber(typed: string): number {
  const text = typed.replace(/\s/g, '').replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** Gives a number, null when empty. With `scale={60}` hours are typed and whole minutes given. */
export function NumberField<Values extends FieldValues, Output>({
  scale,
  ...props
}: TypedFieldProps<Values, Output> & { scale?: number }): ReactNode {
  const print = usePrintDecimal();
  return (
    <TypedField<number, Values, Output>
      inputMode="decimal"
      {...props}
      nullable
      parse={(typed) => (scale ? Math.round(parseNumber(typed) * scale) : parseNumber(typed))}
      print={(value) => print(scale ? Number((value / scale).toFixed(2)) : value)}
    />
  );
}

/** Gives a decimal string, never a float. Name the currency in `suffix`. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output>,
): ReactNode {
  const parse = (typed: string): string => typed.replace(/\s/g, '').replace(/,(?!\d{3}$)/, '.');
  return (
    <TypedField<string, Values, Output>
      inputMode="decimal"
      {...props}
      parse={parse}
      print={usePrintDecimal()}
    />
  );
}

/** The schema of a `TimeField`. */
export const TimeOfDay = v.pipe(
  v.string('bad_time'),
  v.check((typed) => parseTime(typed) === typed, 'bad_time'),
);

/** Takes `9`, `930`, `9h30` or `9:30 pm`, and gives `HH:mm`. Anything else is left to the schema. */
export function TimeField<Values extends FieldValues, Output>(
  props: TypedFieldProps<Values, Output>,
): ReactNode {
  const keyboardType = Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
  } as const);
  return (
    <TypedField
      keyboardType={keyboardType}
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      {...props}
      parse={(typed) => parseTime(typed) ?? typed}
      print={String}
    />
  );
}
