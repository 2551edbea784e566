import type { Application, WorkerApplication } from '../src/lib/api/models';
import { buildApplication, buildJob, buildPage } from './builders';
import type { FakeApi } from './fakes/api';

export function buildHire(overrides?: Partial<Application>): WorkerApplication {
  const application = buildApplication({
    status: 'hired',
    displayStatus: 'hired',
    allowedActions: ['message', 'confirm', 'withdraw'],
    ...overrides,
  });
  const job = buildJob({
    application,
    allowedActions: [],
    address: '100 Example Ave',
    arrivalNotes: 'Gate code 4412',
  });
  return { ...application, group: 'hired', job };
}

/** Makes `api` list `applications` and no invitations. */
export function stubWorkerApplications(api: FakeApi, applications: WorkerApplication[]): void {
  const groupCounts = { hired: 0, waiting: 0, done: 0, closed: 0 };
  for (const { group } of applications) groupCounts[group] += 1;

  api.on('GET /me/invitations', buildPage([]));
  api.on('GET /me/applications', ({ query }) => ({
    ...buildPage(applications.filter(({ group }) => !query.group || group === query.group)),
    groupCounts,
  }));
}
