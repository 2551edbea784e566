import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The container of `role="tab"` controls. VoiceOver has no trait for `tablist`, only `tabbar`. */
export function TabList(props: ViewProps): ReactElement {
  if (Platform.OS === 'ios') return <View accessibilityRole="tabbar" {...props} />;
  return <View role="tablist" {...props} />;
}
