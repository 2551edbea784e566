import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '../../lib/screenReader';
import { AppText } from './AppText';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string;
}

export function Stepper({ label, value, min, max, onChange, error }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ isInvalid: Boolean(error) });

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    announceMessage(String(nextValue));
  }

  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={[boxStyle, styles.box]}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(Math.max(min, value - 1))}
        />
        <AppText variant="heading" align="center" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(Math.min(max, value + 1))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 3 },
  value: { flex: 1 },
});
