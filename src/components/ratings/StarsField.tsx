import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { StarInput } from '../ui/StarInput';

/** Indexed by the number of stars. */
const STAR_LABEL_KEYS = ['none', 'bad', 'poor', 'okay', 'good', 'excellent'] as const;

interface StarsFieldProps {
  /** 0 while nothing is selected. */
  value: number;
  error?: string;
  onChange: (stars: number) => void;
}

export function StarsField({ value, error, onChange }: StarsFieldProps): ReactElement {
  const { t } = useTranslation();
  const isRated = value > 0;

  return (
    <View style={styles.field}>
      <StarInput value={value} onChange={onChange} />
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText
          accessibilityLiveRegion="polite"
          variant={isRated ? 'heading' : 'body'}
          color={isRated ? 'text' : 'textMuted'}
        >
          {t(`ratings.starLabels.${STAR_LABEL_KEYS[value] ?? 'none'}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
});
