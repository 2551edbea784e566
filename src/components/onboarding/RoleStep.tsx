import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { OnboardingControl } from '../../lib/hooks/useOnboardingForm';
import type { RoleChoice } from '../../lib/utils/onboarding';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ScalePressable } from '../ui/ScalePressable';

const ROLE_OPTIONS: { choice: RoleChoice; icon: IconName }[] = [
  { choice: 'worker', icon: 'hammer' },
  { choice: 'employer', icon: 'home' },
  { choice: 'both', icon: 'swap-horizontal' },
];

export function RoleStep({ control }: { control: OnboardingControl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'roleChoice' });

  return (
    <View role="radiogroup" aria-label={t('auth.role.title')} style={styles.group}>
      {ROLE_OPTIONS.map(({ choice, icon }) => {
        const isSelected = choice === field.value;
        return (
          <ScalePressable
            key={choice}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(choice)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <IconCircle icon={icon} size={56} tone={isSelected ? 'surface' : 'primary'} />
            <View style={styles.text}>
              <AppText variant="heading">{t(`auth.role.${choice}.title`)}</AppText>
              <AppText variant="small" color="textMuted">
                {t(`auth.role.${choice}.description`)}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 98,
    padding: spacing.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));
