import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field } from '../../ui/form/Field';
import { useField, type FieldProps } from '../../ui/form/use-field';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useWeekdays } from './weekdays';

export function WeekdaysField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const styles = useStyles();
  const { value, onChange, frame } = useField<number[], Values, Output>(props);
  const chosen = value ?? [];
  return (
    <Field {...frame}>
      <Row role="group" aria-label={props.label} gap="xs">
        {useWeekdays().map(({ weekday, short, long }) => {
          const isOn = chosen.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={long}
              aria-checked={isOn}
              style={[styles.day, isOn && styles.on]}
              onPress={() =>
                onChange(isOn ? chosen.filter((other) => other !== weekday) : [...chosen, weekday])
              }
            >
              <Text
                variant="label"
                weight={isOn ? '600' : '400'}
                tone={isOn ? 'brand' : 'muted'}
                numberOfLines={1}
              >
                {short}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ color, size, radius }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.border.default,
  },
  on: { backgroundColor: color.brand.soft, borderColor: color.brand.solid },
}));
