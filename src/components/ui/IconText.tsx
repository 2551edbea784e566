import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** A secondary fact on a card, after its icon. */
export function IconText({
  icon,
  text,
  color = 'textMuted',
  numberOfLines,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
