import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Segment } from './Segment';

/** How much of the previous tab stays visible beside the selected one. */
const LEADING_CLEARANCE = 48;

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that fill the width between the screen margins, and scroll sideways when they exceed it. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());

  useEffect(() => {
    const offset = tabOffsets.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(offset - LEADING_CLEARANCE, 0) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.track}>
        {options.map((option) => (
          <Segment
            key={option.value}
            role="tab"
            label={option.label}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => tabOffsets.current.set(option.value, event.nativeEvent.layout.x)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
