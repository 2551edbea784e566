import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarsProps {
  value: number;
  size?: number;
}

export function Stars({ value, size = 14 }: StarsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.stars', { count: value })} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Icon
          key={starValue}
          name={starValue <= value ? 'star' : 'star-outline'}
          size={size}
          color={starValue <= value ? 'accent' : 'inputBorder'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
