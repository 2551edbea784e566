import type { ReactElement } from 'react';
import { Image } from 'react-native';

import darkMark from '../../../assets/mark-dark.png';
import lightMark from '../../../assets/mark.png';
import { useTheme } from '../../context/ThemeContext';

const ASPECT_RATIO = 112 / 76;

export function SunupMark({ width }: { width: number }): ReactElement {
  const source = useTheme().isDark ? darkMark : lightMark;

  return <Image source={source} fadeDuration={0} style={{ width, height: width / ASPECT_RATIO }} />;
}
