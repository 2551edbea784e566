import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText, MAX_HEADER_FONT_SCALE } from './AppText';
import { IconButton, type IconButtonVariant } from './IconButton';

interface StackHeaderProps {
  title?: string;
  right?: ReactNode;
  backIcon?: 'arrow-back' | 'close';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  buttonVariant?: IconButtonVariant;
  /** Fills the space between the buttons, in place of `title`. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  right,
  backIcon = 'arrow-back',
  onBack,
  buttonVariant,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        variant={buttonVariant}
        label={backIcon === 'close' ? t('common.close') : t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.centre}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
      {title === undefined ? right : <View style={styles.right}>{right}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  centre: { flex: 1 },
  // As wide as the back button even when empty, so that the title is centred.
  right: { minWidth: sizes.compactControl, alignItems: 'flex-end' },
});
