import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import { AppText, fixedSizeTextProps } from './AppText';
import { CountBadge } from './CountBadge';
import { ScalePressable } from './ScalePressable';
import { TabList } from './TabList';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { gradients } = useTheme();
  const paddingBottom = useBottomOffset();

  function handleTabPress(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      {/* Hides the content that scrolls between the bar and the home indicator. */}
      <LinearGradient
        colors={gradients.tabBarScrim}
        locations={[0, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      <TabList style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => handleTabPress(route)}
          />
        ))}
      </TabList>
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
      // As in the system's tab bars, the label has a fixed size and a long press magnifies it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <AppText
        {...fixedSizeTextProps}
        variant="tab"
        color={color}
        numberOfLines={1}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    marginHorizontal: sizes.tabBarMargin,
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
  // In a column, Yoga would limit the absolute badge to the icon's width and truncate "99+".
  icon: { flexDirection: 'row' },
  label: { minWidth: 42 },
  badge: { position: 'absolute', top: -spacing.xs - spacing.xxs, left: spacing.md + spacing.xxs },
}));
