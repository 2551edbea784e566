import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { ScalePressable } from './ScalePressable';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomOffset();

  function handleTabPress(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          isSelected={index === state.index}
          onPress={() => handleTabPress(route)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ options, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { title: label = '', tabBarIcon, tabBarBadge } = options;
  const unreadCount = Number(tabBarBadge ?? 0);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <ScalePressable
      role="tab"
      aria-label={unreadCount > 0 ? t('common.unreadTab', { label, unreadCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        adjustsFontSizeToFit
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tabBar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Sized from the label, so that a long one takes width from its neighbours on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  label: { minWidth: 42 },
  badge: { position: 'absolute', top: -spacing.xs - spacing.xxs, left: spacing.md + spacing.xxs },
}));
