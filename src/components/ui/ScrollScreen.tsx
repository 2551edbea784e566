import type { ReactElement, ReactNode } from 'react';

import { Screen, type ScreenBackground } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ScrollScreenProps {
  header: ReactNode;
  /** Fixed below the content, typically an ActionBar. */
  footer?: ReactNode;
  background?: ScreenBackground;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  background,
  children,
}: ScrollScreenProps): ReactElement {
  return (
    <Screen background={background}>
      {header}
      <ScrollContent>{children}</ScrollContent>
      {footer}
    </Screen>
  );
}
