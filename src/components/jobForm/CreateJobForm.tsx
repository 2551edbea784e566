import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import { useEmployerOverview } from '../../lib/hooks/useEmployerJobs';
import { usePublishJob } from '../../lib/hooks/useJobMutations';
import { getTemplateValues } from '../../lib/utils/jobFormValues';
import type { Invitee } from './InviteesSection';
import { JobForm } from './JobForm';
import { JobFormFallback } from './JobFormFallback';
import { useFinishPublishing } from './useFinishPublishing';

interface CreateJobFormProps {
  category: Category;
  invitee?: Invitee;
}

export function CreateJobForm({ category, invitee }: CreateJobFormProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const overviewQuery = useEmployerOverview();
  const publishJob = usePublishJob();
  const finishPublishing = useFinishPublishing();

  // The overview only supplies the default address, so the form also opens after it has failed.
  if (!overviewQuery.data && !overviewQuery.isFetched) {
    return <JobFormFallback mode="create" query={overviewQuery} />;
  }

  return (
    <JobForm
      mode="create"
      category={category}
      initialValues={getTemplateValues(t, me, category, overviewQuery.data?.lastPostedJob ?? null)}
      invitees={invitee && [invitee]}
      mutation={publishJob}
      onSaved={finishPublishing}
    />
  );
}
