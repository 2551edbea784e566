import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../../constants/categories';
import type { Category } from '../../lib/api/models';
import { toggleItem } from '../../lib/utils/selection';
import { CategoryChip } from '../categories/CategoryChip';
import { Chip } from '../ui/Chip';

interface CategoryFilterChipsProps {
  /** An empty array selects the "All" chip. */
  value: Category[];
  onChange: (categories: Category[]) => void;
  /** Placed before the other categories. */
  leadingCategories?: Category[];
}

export function CategoryFilterChips({
  value,
  onChange,
  leadingCategories = [],
}: CategoryFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const categories = [...new Set([...leadingCategories, ...CATEGORIES])];

  return (
    <>
      <Chip
        role="checkbox"
        label={t('jobs.allCategories')}
        isSelected={value.length === 0}
        onPress={() => onChange([])}
      />
      {categories.map((category) => (
        <CategoryChip
          key={category}
          role="checkbox"
          category={category}
          isSelected={value.includes(category)}
          onPress={() => onChange(toggleItem(value, category))}
        />
      ))}
    </>
  );
}
