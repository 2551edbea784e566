import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { StackHeader } from '../ui/StackHeader';

interface StepHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepNumber, stepCount, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const label = t('auth.step', { stepNumber, stepCount });

  return (
    <StackHeader onBack={onBack}>
      <View style={styles.progress}>
        <ProgressBar progress={stepNumber / stepCount} label={label} />
        <AppText aria-hidden variant="small" color="textMuted">
          {label}
        </AppText>
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
