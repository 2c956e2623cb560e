import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';

interface FactStripProps {
  facts: [label: string, value: string][];
  children?: ReactNode;
}

/** A few headline figures above a table. */
export function FactStrip({ facts, children }: FactStripProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();
  return (
    <Stack style={styles.strip}>
      <Row wrap align="start">
        {facts.map(([label, value]) => (
          <Stack key={label} role="group" aria-label={label} gap="none" style={styles.fact}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant={isPhone ? 'strong' : 'action'}>{value}</Text>
          </Stack>
        ))}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, gutter, isPhone }) => ({
  strip: {
    paddingHorizontal: gutter,
    paddingTop: isPhone ? 0 : space.lg,
    paddingBottom: isPhone ? space.md : space.lg,
    borderBottomWidth: isPhone ? 0 : 1,
    borderColor: color.border.default,
  },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
