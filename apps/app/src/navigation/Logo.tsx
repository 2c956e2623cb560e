import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../ui/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { solid, onSolid } = useTheme().color.brand;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-14 -14 28 28">
      <Rect x={-14} y={-14} width={28} height={28} rx={8} fill={solid} />
      <Path
        d="M-6 -5.5H2M-2 0H6M-6 5.5H0"
        stroke={onSolid}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
