import { waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { useMarkJobSeen } from './useMarkJobSeen';

function JobScreen(): null {
  useMarkJobSeen('job-1');
  return null;
}

it("marks the job's notifications as read", async () => {
  const api = createFakeApi();
  api.on('GET /me/unread-counts', { messageCount: 0, notificationCount: 1 });
  api.on('POST /notifications/read');

  await renderScreen(JobScreen, { api });

  await waitFor(() =>
    expect(api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { jobId: 'job-1' } },
    ]),
  );
});
