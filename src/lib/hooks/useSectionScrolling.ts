import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';

export interface SectionScrolling<SectionName> {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Call it from `onLayout` of a direct child of the scroll view. */
  recordSectionOffset: (name: SectionName, event: LayoutChangeEvent) => void;
  scrollToSection: (name: SectionName) => void;
}

/** Scrolls a form by section, because react-hook-form's focus-on-error reaches only text inputs. */
export function useSectionScrolling<SectionName>(): SectionScrolling<SectionName> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsets = useRef(new Map<SectionName, number>());
  const isMotionReduced = useReducedMotion();

  function recordSectionOffset(name: SectionName, event: LayoutChangeEvent): void {
    sectionOffsets.current.set(name, event.nativeEvent.layout.y - spacing.sm);
  }

  function scrollToSection(name: SectionName): void {
    // KeyboardAwareScrollView restores its offset while the keyboard closes, so that must end first.
    void KeyboardController.dismiss().then(() => {
      const y = sectionOffsets.current.get(name);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  }

  return { scrollRef, recordSectionOffset, scrollToSection };
}
