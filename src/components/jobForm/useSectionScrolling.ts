import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import type { JobFormValues } from '../../lib/utils/jobFormSchema';

type FieldName = keyof JobFormValues;

/** In the order of the form. */
const SECTIONS = [
  { name: 'text', fields: ['title', 'description'] },
  { name: 'schedule', fields: ['date', 'startTime', 'durationHours'] },
  { name: 'pay', fields: ['payType', 'pay', 'workersNeeded'] },
  { name: 'location', fields: ['place', 'address', 'point', 'arrivalNotes'] },
] as const satisfies { name: string; fields: FieldName[] }[];

type SectionName = (typeof SECTIONS)[number]['name'];

export interface SectionScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordSectionOffset: (name: SectionName, event: LayoutChangeEvent) => void;
  scrollToSection: (name: SectionName) => void;
  scrollToFirstError: () => void;
}

/** Scrolls by section, because react-hook-form's focus-on-error reaches only text inputs. */
export function useSectionScrolling(
  isFieldInvalid: (name: FieldName) => boolean,
): SectionScrolling {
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

  function scrollToFirstError(): void {
    const section = SECTIONS.find(({ fields }) => fields.some((name) => isFieldInvalid(name)));
    if (section) scrollToSection(section.name);
  }

  return { scrollRef, recordSectionOffset, scrollToSection, scrollToFirstError };
}
