import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const VIEW_BOX_WIDTH = 112;
const VIEW_BOX_HEIGHT = 76;

interface SunupMarkProps {
  width: number;
}

export function SunupMark({ width }: SunupMarkProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Path d="M28 58a28 28 0 0 1 56 0z" fill={colors.accent} />
      <Path
        d="M56 5v14M20 21l10 10M92 21l-10 10M5 52h13M94 52h13"
        stroke={colors.accent}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M12 70h88" stroke={colors.primary} strokeWidth={8} strokeLinecap="round" />
    </Svg>
  );
}
