import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

interface SpinnerProps {
  /** The accessible name. Defaults to "Loading". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label, style }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // The native ActivityIndicator ignores `aria-label`.
  return (
    <ActivityIndicator
      accessibilityLabel={label ?? t('common.loading')}
      color={colors.primary}
      style={style}
    />
  );
}
