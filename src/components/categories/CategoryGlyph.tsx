import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Category } from '../../lib/api/models';

const GLYPH_NAMES: Record<Category, keyof typeof MaterialCommunityIcons.glyphMap> = {
  landscaping: 'sprout',
  moving: 'sofa',
  cleaning: 'broom',
  construction: 'hard-hat',
  painting: 'format-paint',
  hauling: 'dump-truck',
  loading: 'dolly',
  general_labor: 'hammer-wrench',
};

interface CategoryGlyphProps {
  category: Category;
  size?: number;
  /** Defaults to the category's own colour. */
  color?: ColorName;
}

export function CategoryGlyph({ category, size = 18, color }: CategoryGlyphProps): ReactElement {
  const { colors, categoryColors } = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={GLYPH_NAMES[category]}
      size={size}
      color={color ? colors[color] : categoryColors[category]}
    />
  );
}
