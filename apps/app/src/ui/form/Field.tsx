import { Children, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { useTheme } from '../theme';

export interface FieldFrame {
  label: string;
  hint?: string;
  error?: string;
  /** The id of the hint or error, by which the control names its description. */
  noteId?: string;
}

/** A label above a control, and its hint or error under it. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldFrame & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          key={error}
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FieldRowProps {
  /** For values that half of a phone's width would clip. */
  stackOnPhone?: boolean;
  children: ReactNode;
}

/** Short fields side by side, in equal shares. They wrap when there is no room. */
export function FieldRow({ stackOnPhone, children }: FieldRowProps): ReactNode {
  const { isPhone } = useTheme();
  const phoneBasis = stackOnPhone ? '100%' : 150;
  const share: ViewStyle = { flexGrow: 1, flexShrink: 1, flexBasis: isPhone ? phoneBasis : 96 };
  return (
    <Row wrap gap="md" align="start">
      {Children.map(children, (child) => (child ? <View style={share}>{child}</View> : null))}
    </Row>
  );
}
