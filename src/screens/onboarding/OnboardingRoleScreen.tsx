import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { RoleCard } from '../../components/onboarding/RoleCard';
import { SignOutDialog } from '../../components/profile/SignOutDialog';
import { Button } from '../../components/ui/Button';
import { spacing } from '../../constants/theme';
import { useOnboardingForm } from '../../context/OnboardingFormContext';
import { ROLE_CHOICES } from '../../lib/utils/onboarding';
import type { RootScreenProps } from '../../navigation/types';

export function OnboardingRoleScreen({
  navigation,
}: RootScreenProps<'OnboardingRole'>): ReactElement {
  const { t } = useTranslation();
  const { control } = useOnboardingForm();
  const { field } = useController({ control, name: 'roleChoice' });
  const [isLeaveDialogVisible, setIsLeaveDialogVisible] = useState(false);

  return (
    <OnboardingStep
      name="role"
      onBack={() => setIsLeaveDialogVisible(true)}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('OnboardingDetails')}
        />
      }
    >
      <View role="radiogroup" aria-label={t('auth.role.title')} style={styles.choices}>
        {ROLE_CHOICES.map((choice) => (
          <RoleCard
            key={choice}
            choice={choice}
            isSelected={choice === field.value}
            onPress={() => field.onChange(choice)}
          />
        ))}
      </View>
      <SignOutDialog
        isVisible={isLeaveDialogVisible}
        message={t('auth.leaveWarning')}
        onCancel={() => setIsLeaveDialogVisible(false)}
      />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
