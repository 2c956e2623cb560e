import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A browser has no native transitions or headers, and doing without them saves 36 kB. */
function PlainStack(props: Parameters<typeof useNavigationBuilder>[1]): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={{ flex: 1, display: index === state.index ? 'flex' : 'none' }}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const createStack = createNavigatorFactory(PlainStack);
