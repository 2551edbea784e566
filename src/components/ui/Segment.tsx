import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface SegmentProps {
  role: 'radio' | 'tab';
  label: string;
  icon?: IconName;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
  onLayout?: ViewProps['onLayout'];
}

/** One option of a SegmentedControl or of SegmentedTabs. */
export function Segment({
  role,
  label,
  icon,
  count,
  isSelected,
  onPress,
  onLayout,
}: SegmentProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'onPrimary' : 'textMuted';

  return (
    <ScalePressable
      role={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.segment, styles[role], isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <AppText variant="captionStrong" color={isSelected ? 'primary' : 'textMuted'}>
            {count}
          </AppText>
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: 38,
    borderRadius: radii.small,
  },
  radio: { flex: 1, paddingHorizontal: spacing.xs },
  tab: { flexGrow: 1, paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  count: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCount: { backgroundColor: colors.onPrimary },
}));
