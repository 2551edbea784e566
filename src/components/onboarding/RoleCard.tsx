import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import type { RoleChoice } from '../../lib/utils/onboarding';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ScalePressable } from '../ui/ScalePressable';

const ICONS: Record<RoleChoice, IconName> = {
  worker: 'hammer',
  employer: 'home',
  both: 'swap-horizontal',
};

interface RoleCardProps {
  choice: RoleChoice;
  isSelected: boolean;
  onPress: () => void;
}

export function RoleCard({ choice, isSelected, onPress }: RoleCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const iconSize = useIsNarrowLayout() ? 40 : 56;

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <IconCircle icon={ICONS[choice]} size={iconSize} tone={isSelected ? 'surface' : 'primary'} />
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
}

const useStyles = createThemedStyles(({ colors }) => ({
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
