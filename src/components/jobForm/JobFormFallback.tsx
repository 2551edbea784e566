import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryState } from '../query/QueryView';
import { ScrollScreen } from '../ui/ScrollScreen';
import { StackHeader } from '../ui/StackHeader';
import { JobFormSkeleton } from './JobFormSkeleton';
import type { JobFormMode } from './useJobForm';

interface JobFormFallbackProps {
  mode: JobFormMode;
  query: QueryState<unknown>;
}

/** The loading or error state of the query that provides a form's initial values. */
export function JobFormFallback({ mode, query }: JobFormFallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<StackHeader title={t(`jobForm.headers.${mode}`)} />}>
      <QueryFallback query={query} skeleton={<JobFormSkeleton />} />
    </ScrollScreen>
  );
}
