import type { PropsWithChildren, ReactElement } from 'react';

import { ChatProvider } from '../../context/ChatContext';
import { JobSearchProvider } from '../../context/JobSearchContext';
import { OverlayHost } from '../ui/OverlayHost';

/** The providers of the signed-in screens. They need a loaded account and a navigation container. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ChatProvider>
      <JobSearchProvider>
        <OverlayHost>{children}</OverlayHost>
      </JobSearchProvider>
    </ChatProvider>
  );
}
