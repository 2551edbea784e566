import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

type OverflowDividerProps = Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'style'>;

/** Returns ScrollView props that draw a line at its bottom edge when its content does not fit. */
export function useOverflowDivider(): OverflowDividerProps {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const borderBottomColor = contentHeight > viewportHeight ? colors.border : colors.transparent;

  return {
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    style: { borderBottomWidth: 1, borderBottomColor },
  };
}
