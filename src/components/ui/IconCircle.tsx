import type { ReactElement } from 'react';

import { tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 40, tone = 'primary' }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <Circle size={size} backgroundColor={colors[background]}>
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </Circle>
  );
}
