import type { ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';

interface AvatarProps {
  name: string;
  size?: number;
  /** Dark, for the signed-in person. */
  inverse?: boolean;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size, inverse }: AvatarProps): ReactNode {
  const { color, isPhone } = useTheme();
  const side = size ?? (isPhone ? 44 : 24);
  const backgroundColor = inverse ? color.surface.inverse : color.neutral.soft;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: side, height: side, borderRadius: side / 2, backgroundColor }}
    >
      <Text
        weight="600"
        tone={inverse ? 'onInverse' : 'neutral'}
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, side * 0.35), lineHeight: side, letterSpacing: 0 }}
      >
        {initialsOf(name)}
      </Text>
    </Stack>
  );
}
