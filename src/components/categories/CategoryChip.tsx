import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../lib/api/models';
import { Chip, type ChipProps } from '../ui/Chip';
import { CategoryGlyph } from './CategoryGlyph';

interface CategoryChipProps extends Pick<ChipProps, 'role' | 'isSelected' | 'onPress'> {
  category: Category;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Chip
      {...chipProps}
      label={t(`categories.${category}`)}
      leading={
        <CategoryGlyph category={category} color={chipProps.isSelected ? 'onPrimary' : undefined} />
      }
    />
  );
}
