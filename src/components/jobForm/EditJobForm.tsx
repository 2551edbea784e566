import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../lib/hooks/useAccount';
import { useUpdateJob } from '../../lib/hooks/useJobMutations';
import { useJob } from '../../lib/hooks/useJobs';
import { showSuccessToast } from '../../lib/toast';
import { getEditValues } from '../../lib/utils/jobFormValues';
import { JobForm } from './JobForm';
import { JobFormFallback } from './JobFormFallback';

export function EditJobForm({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const jobQuery = useJob(jobId);
  const updateJob = useUpdateJob(jobId);

  const job = jobQuery.data;
  if (!job) return <JobFormFallback mode="edit" query={jobQuery} />;

  function handleSaved(): void {
    showSuccessToast(t('jobForm.saved'));
    navigation.goBack();
  }

  const notice = job.hiredCount > 0 ? t('jobForm.hiredNotice') : t('jobForm.applicantsNotice');

  return (
    <JobForm
      mode="edit"
      category={job.category}
      initialValues={getEditValues(t, me, job)}
      notice={job.applicantCount ? notice : undefined}
      mutation={updateJob}
      onSaved={handleSaved}
    />
  );
}
