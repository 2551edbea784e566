import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Segment } from './Segment';
import { TabList } from './TabList';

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
  const isMotionReduced = useReducedMotion();
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const scrollOffset = Math.max((tabOffsets[value] ?? 0) - LEADING_CLEARANCE, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function saveTabOffset(tabValue: Value, event: LayoutChangeEvent): void {
    const { x } = event.nativeEvent.layout;
    setTabOffsets((offsets) => ({ ...offsets, [tabValue]: x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <TabList style={styles.track}>
        {options.map((option) => (
          <Segment
            key={option.value}
            role="tab"
            label={option.label}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => saveTabOffset(option.value, event)}
          />
        ))}
      </TabList>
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
