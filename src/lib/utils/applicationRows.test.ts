import { buildReceivedInvitation, buildWorkerApplication } from '../../../test/builders';
import { buildHire } from '../../../test/workerApplications';
import { buildApplicationRows } from './applicationRows';

it.each([
  { name: 'waiting application', applications: [buildWorkerApplication()], invitations: [] },
  { name: 'invitation', applications: [], invitations: [buildReceivedInvitation()] },
])('omits the stale $name of a job that has become a hire', ({ applications, invitations }) => {
  const rows = buildApplicationRows({
    hires: [buildHire()],
    applications,
    invitations,
    groupCounts: undefined,
  });

  expect(rows.map((row) => row.type)).toEqual(['header', 'hire']);
});
