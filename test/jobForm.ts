import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Job, JobInput } from '../src/lib/api/models';
import { JobFormScreen } from '../src/screens/jobs/JobFormScreen';
import { buildEmployerOverview, buildMe } from './builders';
import { buildEmployerJob } from './employerJobs';
import { createFakeApi, type FakeApi } from './fakes/api';
import { createFakeDateTimePickerService } from './fakes/dateTimePicker';
import { renderScreen, type RenderOptions } from './renderScreen';

/** Renders the form, by default for the Moving template, at 10:20 on 2027-01-14 in Chicago. */
export async function renderJobForm({
  lastPostedJob = null,
  api = createFakeApi(),
  services,
  ...options
}: RenderOptions & { lastPostedJob?: Job | null } = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-14T16:20:00Z') });
  const dateTimePicker = createFakeDateTimePickerService();
  api.on('GET /me/jobs/overview', buildEmployerOverview({ lastPostedJob }));
  api.on('POST /jobs', buildEmployerJob());
  api.on('PATCH /jobs/{id}', buildEmployerJob());

  const controls = await renderScreen(JobFormScreen, {
    api,
    me: buildMe({ roles: ['employer'], activeRole: 'employer' }),
    params: { mode: 'create', category: 'moving' },
    services: { dateTimePicker, ...services },
    ...options,
  });
  await screen.findByLabelText(/^(Pay per person|Pago por persona)$/);
  return { ...controls, api, dateTimePicker };
}

export function fillField(label: string, text: string): Promise<void> {
  return userEvent.paste(screen.getByLabelText(label), text);
}

export async function fillRequiredFields(): Promise<void> {
  await fillField('Pay per person', '25');
  await fillField('Street address', '100 Example Ave');
}

export function pressPublish(): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name: /^Publi(sh|car) / }));
}

/** Presses Publish and returns the body of the request that it sends. */
export async function publishJob(api: FakeApi): Promise<JobInput | undefined> {
  const requestCount = api.getRequests('POST /jobs').length;
  await pressPublish();
  await waitFor(() => expect(api.getRequests('POST /jobs')).toHaveLength(requestCount + 1));
  return api.getRequests('POST /jobs').at(-1)?.body;
}
