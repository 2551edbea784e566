import type { ReactElement } from 'react';

import { ScrollContent } from '../ui/ScrollContent';
import { QueryView, type QueryViewProps } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

/** A QueryView whose content scrolls and can be pulled to refresh. */
export function QueryScrollView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactElement {
  const refreshControl = useRefreshControl(query);

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(data) => <ScrollContent refreshControl={refreshControl}>{children(data)}</ScrollContent>}
    </QueryView>
  );
}
