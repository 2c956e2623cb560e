import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import type { DateInputProps } from './date-input-props';
import { useTheme } from './theme';

export function DateInput({
  label,
  value,
  onChange,
  onSubmit,
  min,
  max = '2999-12-31',
  invalid,
  disabled,
}: DateInputProps): ReactNode {
  const { color, radius, size, type, fontFamily, isPhone } = useTheme();
  return (
    <input
      type="date"
      lang={useLanguage()}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit?.()}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: size.field,
        paddingInline: isPhone ? 12 : 10,
        borderRadius: radius.control,
        border: `1px solid ${invalid ? color.danger.solid : color.border.input}`,
        background: disabled ? color.surface.sunken : color.surface.base,
        color: color.text.primary,
        fontFamily,
        fontSize: type.body.fontSize,
      }}
    />
  );
}
