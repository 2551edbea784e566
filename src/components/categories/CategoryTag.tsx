import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../lib/api/models';
import { Tag } from '../ui/Tag';
import { CategoryGlyph } from './CategoryGlyph';

interface CategoryTagProps {
  category: Category;
}

export function CategoryTag({ category }: CategoryTagProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Tag
      label={t(`categories.${category}`)}
      leading={<CategoryGlyph category={category} size={14} color="primary" />}
    />
  );
}
