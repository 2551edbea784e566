import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { BRAND_MARK } from '../../constants/brandMark';
import { useTheme } from '../../context/ThemeContext';

interface SunupMarkProps {
  width: number;
}

export function SunupMark({ width }: SunupMarkProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * BRAND_MARK.height) / BRAND_MARK.width}
      viewBox={`0 0 ${BRAND_MARK.width} ${BRAND_MARK.height}`}
    >
      <Path d={BRAND_MARK.sunPath} fill={colors.accent} />
      <Path
        d={BRAND_MARK.raysPath}
        stroke={colors.accent}
        strokeWidth={BRAND_MARK.raysStrokeWidth}
        strokeLinecap="round"
      />
      <Path
        d={BRAND_MARK.horizonPath}
        stroke={colors.primary}
        strokeWidth={BRAND_MARK.horizonStrokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
