import { useState, type ReactElement } from 'react';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { Divider } from './Divider';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface ScrollEdgeProps {
  onScroll?: ScrollHandler;
  /** Renders the scroll view, with the given `onScroll`. */
  children: (onScroll: ScrollHandler) => ReactElement;
}

/** Draws a line along the top of a scroll view while content is scrolled beneath its header. */
export function ScrollEdge({
  onScroll,
  children: renderScrollView,
}: ScrollEdgeProps): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(event.nativeEvent.contentOffset.y > 0);
    onScroll?.(event);
  }

  return (
    <>
      <Divider style={[styles.line, !isScrolled && styles.hidden]} />
      {renderScrollView(handleScroll)}
    </>
  );
}

const styles = StyleSheet.create({
  // The line overlaps the scroll view, so it takes no height.
  line: { marginBottom: -1, zIndex: 1 },
  hidden: { opacity: 0 },
});
