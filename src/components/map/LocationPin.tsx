import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';

const PIN_SIZE = 40;

/** A pin whose tip is at the centre of its bounds, so that centring it marks the exact point. */
export function LocationPin(): ReactElement {
  return (
    <View collapsable={false} style={styles.bounds}>
      <Icon name="location-sharp" size={PIN_SIZE} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { width: PIN_SIZE, height: 2 * PIN_SIZE },
});
