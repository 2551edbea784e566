import type { ReactElement } from 'react';

import { CATEGORIES } from '../../constants/categories';
import type { Category } from '../../lib/api/models';
import { toggleItem } from '../../lib/utils/selection';
import { ChipGroup } from '../ui/ChipGroup';
import { CategoryChip } from './CategoryChip';

interface CategoryPickerProps {
  value: readonly Category[];
  onChange: (value: Category[]) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  return (
    <ChipGroup>
      {CATEGORIES.map((category) => (
        <CategoryChip
          key={category}
          role="checkbox"
          category={category}
          isSelected={value.includes(category)}
          onPress={() => onChange(toggleItem(value, category))}
        />
      ))}
    </ChipGroup>
  );
}
