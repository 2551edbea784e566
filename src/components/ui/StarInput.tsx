import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { STAR_VALUES } from './Stars';

interface StarInputProps {
  /** 0 while nothing is selected. */
  value: number;
  onChange: (value: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <ScalePressable
          key={starValue}
          role="radio"
          aria-label={t('common.stars', { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.star}
        >
          <Icon
            name={starValue <= value ? 'star' : 'star-outline'}
            size={48}
            color={starValue <= value ? 'accent' : 'inputBorder'}
          />
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: spacing.xs },
});
