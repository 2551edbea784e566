import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';

interface CircleProps {
  size: number;
  backgroundColor: string | undefined;
  children: ReactNode;
}

export function Circle({ size, backgroundColor, children }: CircleProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
