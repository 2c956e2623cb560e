import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { makeStyles, useTheme } from '../../../ui/theme';

/** A pin whose tip is the middle of its bottom edge. */
export function PinMark({ name }: { name: string }): ReactNode {
  const { brand } = useTheme().color;
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Text variant="micro" weight="600" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Svg width={26} height={34} viewBox="0 0 26 34">
        <Path
          d="M13 33C5 24 1 19 1 13a12 12 0 0 1 24 0c0 6-4 11-12 20Z"
          fill={brand.solid}
          stroke={brand.onSolid}
          strokeWidth={1.5}
        />
        <Circle cx={13} cy={13} r={4} fill={brand.onSolid} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ color, space, shadow }) => ({
  mark: { alignItems: 'center', gap: space.xxs },
  name: {
    maxWidth: 140,
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
    ...shadow.control,
  },
}));
