import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeNotificationService } from '../../../test/fakes/notifications';
import {
  fillField,
  fillRequiredFields,
  pressPublish,
  publishJob,
  renderJobForm,
} from '../../../test/jobForm';
import * as appTextModule from '../../components/ui/AppText';

describe('JobFormScreen in create mode', () => {
  it("publishes the template's values for tomorrow in the home area", async () => {
    const { api } = await renderJobForm();
    await fillRequiredFields();

    expect(await publishJob(api)).toMatchObject({
      category: 'moving',
      title: 'Help with a move',
      isTemplateTitle: true,
      isTemplateDescription: true,
      date: '2027-01-15',
      startTime: '08:00',
      durationHours: 4,
      payCents: 2500,
      payType: 'hourly',
      workersNeeded: 1,
      placeId: '4887398',
      address: '100 Example Ave',
      lat: null,
      lng: null,
    });
  });

  it('opens the default tab of My jobs after publishing', async () => {
    const { getCurrentRoute } = await renderJobForm();
    await fillRequiredFields();

    await pressPublish();

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'Home',
        params: { screen: 'MyJobs', params: { status: undefined } },
      }),
    );
  });

  it('opens the published job when the worker tabs are active', async () => {
    const { getCurrentRoute } = await renderJobForm({ me: buildMe({ activeRole: 'worker' }) });
    await fillRequiredFields();

    await pressPublish();

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'JobDetail', params: { jobId: 'job-1' } }),
    );
  });

  it('requests the notification permission after publishing', async () => {
    const notifications = createFakeNotificationService();
    await renderJobForm({ services: { notifications } });
    await fillRequiredFields();

    await pressPublish();

    await waitFor(() => expect(notifications.promptCount).toBe(1));
  });

  it('clears isTemplateTitle alone when the title is edited', async () => {
    const { api } = await renderJobForm();
    await fillRequiredFields();

    await userEvent.press(screen.getByRole('button', { name: 'Edit' }));
    await fillField('Title', 'Move a piano');

    expect(await publishJob(api)).toMatchObject({
      title: 'Move a piano',
      isTemplateTitle: false,
      isTemplateDescription: true,
    });
  });

  it('sets the template flags for unchanged Spanish text', async () => {
    const { api } = await renderJobForm({ locale: 'es', lastPostedJob: buildEmployerJob() });
    await fillField('Pago por persona', '25');

    expect(await publishJob(api)).toMatchObject({
      title: 'Ayuda con una mudanza',
      isTemplateTitle: true,
      isTemplateDescription: true,
    });
  });

  it('publishes the picked date and start time', async () => {
    const { api, dateTimePicker } = await renderJobForm();
    await fillRequiredFields();

    await userEvent.press(screen.getByRole('radio', { name: 'Pick a date' }));
    act(() => dateTimePicker.pickValue('2027-01-20'));
    await userEvent.press(screen.getByRole('button', { name: 'Start time' }));
    act(() => dateTimePicker.pickValue('13:30'));

    expect(await publishJob(api)).toMatchObject({ date: '2027-01-20', startTime: '13:30' });
  });

  it('limits the date picker to today and the next 90 days', async () => {
    const { dateTimePicker } = await renderJobForm();
    const openDialog = jest.spyOn(dateTimePicker, 'openDialog');

    await userEvent.press(screen.getByRole('radio', { name: 'Pick a date' }));

    expect(openDialog.mock.lastCall).toMatchObject([
      { minimumDate: '2027-01-14', maximumDate: '2027-04-14' },
    ]);
  });

  it('moves a past start time to the next full hour when Today is selected', async () => {
    await renderJobForm();

    await userEvent.press(screen.getByRole('radio', { name: 'Today' }));

    expect(screen.getByText('Thu, Jan 14 · 11:00 AM to 3:00 PM')).toBeOnTheScreen();
  });

  it.each([
    ['Hourly', '$200'],
    ['Fixed', '$50'],
  ])('shows the total of %s pay for two workers', async (payType, expectedTotal) => {
    await renderJobForm();

    await userEvent.press(screen.getByRole('radio', { name: payType }));
    await fillField('Pay per person', '25');
    await userEvent.press(screen.getByRole('button', { name: 'Increase Workers' }));

    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  it('invites the worker in the route params', async () => {
    const invitee = { id: 'worker-7', displayName: 'Ana C.' };
    const { api } = await renderJobForm({
      params: { mode: 'create', category: 'moving', invitee },
    });
    await fillRequiredFields();

    expect(await publishJob(api)).toMatchObject({ invitedWorkerIds: ['worker-7'] });
  });

  it('requests confirmation before discarding typed values', async () => {
    await renderJobForm();
    await fillField('Pay per person', '25');

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Street address', ['Street address', 'Only the workers you hire see this.']],
    [
      'Pay per person',
      [
        'Per person',
        '$',
        '/hr',
        'You pay in total',
        '1 worker for 4 hours',
        '$100',
        'You pay workers directly. Sunup handles no money.',
      ],
    ],
  ])('renders only the affected text for a keystroke in %s', async (label, expectedTexts) => {
    const renderAppText = jest.spyOn(appTextModule, 'AppText');
    await renderJobForm();
    await fillField(label, '2');
    renderAppText.mockClear();

    await fillField(label, '25');

    const renderedTexts = renderAppText.mock.calls.map(([props]) => props.children);
    expect(new Set(renderedTexts)).toEqual(new Set(expectedTexts));
  });
});
