import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type Space } from './theme';

const PLACES = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;
const ALIGN = { ...PLACES, stretch: 'stretch', baseline: 'baseline' } as const;
const JUSTIFY = { ...PLACES, between: 'space-between' } as const;

interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  wrap?: boolean;
  /** Takes the room left in its parent. */
  grow?: boolean;
}

function Box({
  direction,
  gap = 'none',
  padding,
  align = 'stretch',
  justify = 'start',
  wrap,
  grow,
  style,
  ...rest
}: BoxProps & { direction: ViewStyle['flexDirection'] }): ReactNode {
  const { space } = useTheme();
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: ALIGN[align],
    justifyContent: JUSTIFY[justify],
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row(props: BoxProps): ReactNode {
  return <Box direction="row" gap="sm" align="center" {...props} />;
}

export function Stack(props: BoxProps): ReactNode {
  return <Box direction="column" gap="md" {...props} />;
}

/** Pushes what follows it to the far end of a row. */
export function Spacer(): ReactNode {
  return <View style={{ flexGrow: 1 }} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().color.border.subtle }} />;
}
