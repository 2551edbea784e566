import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, type Text, type TextProps } from 'react-native';

import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { announceMessage } from '../../lib/screenReader';
import { AppText } from './AppText';

interface ModalTitleProps extends Pick<TextProps, 'numberOfLines' | 'style'> {
  title: string;
}

/** The heading of a sheet or dialog. Screen readers do not notice a portal, so it introduces one. */
export function ModalTitle({ title, ...textProps }: ModalTitleProps): ReactElement {
  const textRef = useRef<Text>(null);
  const variant = useIsNarrowLayout() ? 'heading' : 'title';

  function handleLayout(): void {
    if (Platform.OS === 'ios' && textRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    } else {
      // On Android the convention is to speak the title and leave the focus to TalkBack.
      announceMessage(title);
    }
  }

  return (
    <AppText ref={textRef} role="heading" variant={variant} onLayout={handleLayout} {...textProps}>
      {title}
    </AppText>
  );
}
