import { qrPath } from '@timesheet/core/accounts/qr-path';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const SIDE = 200;

/** Black on white in both themes, since cameras expect it. */
export function QrCode({ value, label }: { value: string; label: string }): ReactNode {
  const { size, path } = useMemo(() => qrPath(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
