import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import type { ProfileFormValues } from '../../lib/utils/profileForm';
import { toggleItem } from '../../lib/utils/selection';
import { CategoryGlyph } from '../categories/CategoryGlyph';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { ScalePressable } from '../ui/ScalePressable';

/** Edits `skills` of the nearest FormProvider's form, as a grid of two columns. */
export function SkillsField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const { field } = useController<ProfileFormValues, 'skills'>({ name: 'skills' });

  return (
    <Field label={t('profile.edit.skills')}>
      <View style={styles.grid}>
        {CATEGORIES.map((category) => {
          const isSelected = field.value.includes(category);
          const color = isSelected ? 'onPrimary' : undefined;
          return (
            <ScalePressable
              key={category}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => field.onChange(toggleItem(field.value, category))}
              style={[
                styles.tile,
                !isNarrowLayout && styles.wideTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <CategoryGlyph category={category} size={20} color={color} />
              <AppText
                variant={isNarrowLayout ? 'captionStrong' : 'label'}
                color={color}
                align={isNarrowLayout ? 'center' : 'left'}
                style={styles.label}
              >
                {t(`categories.${category}`)}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  wideTile: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.md },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
