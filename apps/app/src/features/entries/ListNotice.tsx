import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { makeStyles } from '../../ui/theme';

/** A warning above a table, in a `Screen` with `scroll={false}`, which has no padding. */
export function ListNotice(banner: { message: string; action: ReactNode }): ReactNode {
  return (
    <View style={useStyles().frame}>
      <Banner tone="warning" {...banner} />
    </View>
  );
}

const useStyles = makeStyles(({ space, gutter, isPhone }) => ({
  frame: { paddingHorizontal: gutter, paddingTop: isPhone ? 0 : space.md, paddingBottom: space.md },
}));
