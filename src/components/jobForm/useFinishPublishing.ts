import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import type { JobSubmission } from '../../lib/hooks/useJobMutations';
import { useRequestPushPermission } from '../../lib/hooks/usePushPermission';
import { showSuccessToast } from '../../lib/toast';

/** Returns a function that confirms a publication and shows the new job. */
export function useFinishPublishing(): (job: Job, submission: JobSubmission) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRole } = useMe();
  const requestPushPermission = useRequestPushPermission();

  return (job, { invitedWorkerIds }) => {
    const count = invitedWorkerIds.length;
    showSuccessToast(
      count > 0 ? t('jobForm.publishedAndInvited', { count }) : t('jobForm.published'),
    );
    // A notification or a profile also leads here from the worker tabs, which lack My jobs.
    navigation.dispatch(
      activeRole === 'employer'
        ? StackActions.popTo('Home', { screen: 'MyJobs', params: { status: undefined } })
        : StackActions.replace('JobDetail', { jobId: job.id }),
    );
    requestPushPermission();
  };
}
