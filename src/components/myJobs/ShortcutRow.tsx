import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

export interface Shortcut {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A toolbar of secondary actions, each an icon above its label. */
export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  return (
    <View style={styles.row}>
      {shortcuts.map((shortcut) => (
        <ScalePressable
          key={shortcut.label}
          disabled={shortcut.isDisabled}
          onPress={shortcut.onPress}
          style={styles.shortcut}
        >
          <Icon name={shortcut.icon} size={22} color={getShortcutColor(shortcut)} />
          <AppText
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={1.3}
            color={getShortcutColor(shortcut)}
          >
            {shortcut.label}
          </AppText>
        </ScalePressable>
      ))}
    </View>
  );
}

function getShortcutColor({ isDisabled, isDestructive }: Shortcut): ColorName {
  if (isDisabled) return 'inputBorder';
  return isDestructive ? 'danger' : 'primary';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.compactControl,
  },
});
