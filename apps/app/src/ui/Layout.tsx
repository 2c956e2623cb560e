import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Space } from './theme';

// Sheets, not inline styles: in a browser an inline `gap` would beat a caller's `rowGap`.
const FLOW = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
const ALIGN = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center', alignContent: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});
const JUSTIFY = StyleSheet.create({
  start: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

function inEverySpace(property: 'gap' | 'padding'): () => Record<string, ViewStyle> {
  return makeStyles(({ space }) =>
    Object.fromEntries(Object.entries(space).map(([name, size]) => [name, { [property]: size }])),
  );
}
const useGaps = inEverySpace('gap');
const usePaddings = inEverySpace('padding');

interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  wrap?: boolean;
  /** Takes the room left in its parent. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: BoxProps): ReactNode {
  const paddings = usePaddings();
  const layout = [
    useGaps()[gap],
    padding && paddings[padding],
    align && ALIGN[align],
    justify && JUSTIFY[justify],
    wrap && FLOW.wrap,
    grow && FLOW.grow,
  ];
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: BoxProps): ReactNode {
  return <Stack {...rest} gap={gap} align={align} style={[FLOW.row, style]} />;
}

const MIN_COLUMN_WIDTH = 280;

/** Side by side in these proportions on a desktop, one under the other on a phone. */
export function Columns({
  shares,
  children,
}: {
  shares: number[];
  children: ReactNode;
}): ReactNode {
  if (useTheme().isPhone) return <Stack>{children}</Stack>;
  return (
    <Row wrap gap="md" align="stretch">
      {Children.map(children, (child, index) => (
        <View style={{ flex: shares[index], minWidth: MIN_COLUMN_WIDTH }}>{child}</View>
      ))}
    </Row>
  );
}

/** A card's buttons: side by side on a desktop, stacked at full width on a phone. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return useTheme().isPhone ? <Stack gap="sm">{children}</Stack> : <Row wrap>{children}</Row>;
}

/** Pushes what follows it to the far end of a row. */
export function Spacer(): ReactNode {
  return <View style={{ flexGrow: 1 }} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().color.border.subtle }} />;
}
