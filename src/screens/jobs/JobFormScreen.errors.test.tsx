import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildEmployerJob } from '../../../test/employerJobs';
import type { FakeApi } from '../../../test/fakes/api';
import {
  fillField,
  fillRequiredFields,
  pressPublish,
  publishJob,
  renderJobForm,
} from '../../../test/jobForm';

const UNREACHABLE_MESSAGE = "Can't reach Sunup. Check your connection and try again.";

/** Publishes a job whose request reaches the server but whose response is lost. */
async function renderAfterLostResponse(): Promise<FakeApi> {
  const { api } = await renderJobForm();
  await fillRequiredFields();
  api.on('POST /jobs', () => Promise.reject(new TypeError('Network request failed')));
  await pressPublish();
  await screen.findByText(UNREACHABLE_MESSAGE);
  api.on('POST /jobs', buildEmployerJob());
  return api;
}

describe('JobFormScreen errors', () => {
  it('blocks publishing with an inline error when the pay is 0', async () => {
    const { api } = await renderJobForm();
    await fillRequiredFields();
    await fillField('Pay per person', '0');

    await pressPublish();

    expect(await screen.findByText('Enter pay above $0.')).toBeOnTheScreen();
    expect(api.getRequests('POST /jobs')).toEqual([]);
  });

  it('blocks publishing with an inline error when the date is in the past', async () => {
    const { api, dateTimePicker } = await renderJobForm();
    await fillRequiredFields();
    await userEvent.press(screen.getByRole('radio', { name: 'Pick a date' }));
    act(() => dateTimePicker.pickValue('2027-01-13'));

    await pressPublish();

    expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
    expect(api.getRequests('POST /jobs')).toEqual([]);
  });

  it('removes an error when its field is corrected', async () => {
    await renderJobForm();
    await pressPublish();
    await screen.findByText('Enter the pay.');

    await fillField('Pay per person', '25');

    await waitFor(() => expect(screen.queryByText('Enter the pay.')).not.toBeOnTheScreen());
  });

  it('scrolls to the first section that has an error', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await renderJobForm();
    fireEvent(screen.getByText('Pay'), 'layout', { nativeEvent: { layout: { y: 408 } } });
    fireEvent(screen.getByText('Where'), 'layout', { nativeEvent: { layout: { y: 708 } } });

    await pressPublish();

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 400, animated: true }));
  });

  it("expands the title field to show the server's error for it", async () => {
    const { api } = await renderJobForm();
    await fillRequiredFields();
    api.fail('POST /jobs', {
      status: 400,
      code: 'validation_failed',
      errors: { title: { code: 'profanity', message: 'contains a blocked term' } },
    });

    await pressPublish();

    expect(await screen.findByText('Remove the offensive language.')).toBeOnTheScreen();
  });

  it('repeats the same request, with its clientId, after a lost response', async () => {
    const api = await renderAfterLostResponse();
    const [firstRequest] = api.getRequests('POST /jobs');

    expect(await publishJob(api)).toEqual(firstRequest?.body);
  });

  it('updates the job with an edit that was made after a lost response', async () => {
    const api = await renderAfterLostResponse();
    await fillField('Pay per person', '30');

    await pressPublish();

    await waitFor(() =>
      expect(api.getRequests('PATCH /jobs/{id}')).toMatchObject([{ body: { payCents: 3000 } }]),
    );
  });

  it('disables publishing and gives the reason while offline', async () => {
    await renderJobForm({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Publish job' })).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to do this.")).toBeOnTheScreen();
  });
});
