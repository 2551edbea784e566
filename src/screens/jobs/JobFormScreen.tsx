import type { ReactElement } from 'react';

import { CreateJobForm } from '../../components/jobForm/CreateJobForm';
import { EditJobForm } from '../../components/jobForm/EditJobForm';
import { RepostJobForm } from '../../components/jobForm/RepostJobForm';
import type { RootScreenProps } from '../../navigation/types';

export function JobFormScreen({ route: { params } }: RootScreenProps<'JobForm'>): ReactElement {
  switch (params.mode) {
    case 'create':
      return <CreateJobForm category={params.category} invitee={params.invitee} />;
    case 'edit':
      return <EditJobForm jobId={params.jobId} />;
    case 'repost':
      return <RepostJobForm jobId={params.jobId} />;
  }
}
