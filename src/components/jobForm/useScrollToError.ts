import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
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

interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordSectionOffset: (name: SectionName, event: LayoutChangeEvent) => void;
  scrollToFirstError: () => void;
}

/** Scrolls by section, because react-hook-form's focus-on-error reaches only text inputs. */
export function useScrollToError(isFieldInvalid: (name: FieldName) => boolean): ErrorScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsets = useRef(new Map<SectionName, number>());
  const isMotionReduced = useReducedMotion();

  function recordSectionOffset(name: SectionName, event: LayoutChangeEvent): void {
    sectionOffsets.current.set(name, event.nativeEvent.layout.y - spacing.sm);
  }

  function scrollToFirstError(): void {
    const section = SECTIONS.find(({ fields }) => fields.some((name) => isFieldInvalid(name)));
    if (!section) return;
    scrollRef.current?.scrollTo({
      y: sectionOffsets.current.get(section.name),
      animated: !isMotionReduced,
    });
  }

  return { scrollRef, recordSectionOffset, scrollToFirstError };
}
