import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, type QueryState } from '../query/QueryView';
import { Screen } from '../ui/Screen';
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
    <Screen>
      <StackHeader title={t(`jobForm.headers.${mode}`)} />
      <QueryView query={{ ...query, data: undefined }} skeleton={<JobFormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
