import type { ReactElement } from 'react';

import { useTheme } from '../../context/ThemeContext';
import type { Category } from '../../lib/api/models';
import { Circle } from '../ui/Circle';
import { CategoryGlyph } from './CategoryGlyph';

/** 12% opacity, as the alpha byte of a hex colour. */
const TINT_ALPHA = '1F';

interface CategoryIconProps {
  category: Category;
  size?: number;
}

export function CategoryIcon({ category, size = 48 }: CategoryIconProps): ReactElement {
  const { categoryColors } = useTheme();

  return (
    <Circle size={size} backgroundColor={`${categoryColors[category]}${TINT_ALPHA}`}>
      <CategoryGlyph category={category} size={Math.round(size * 0.54)} />
    </Circle>
  );
}
