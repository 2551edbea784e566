import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildPage, buildPlace } from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { fillField, publishJob, renderJobForm } from '../../../test/jobForm';

const NOTES_LABEL = 'Arrival notes (optional)';

describe('JobFormScreen location', () => {
  it('defaults to the location of the last posted job', async () => {
    const { api } = await renderJobForm({
      lastPostedJob: buildEmployerJob({ arrivalNotes: 'Side gate' }),
    });
    await fillField('Pay per person', '25');

    expect(await publishJob(api)).toMatchObject({
      placeId: 'logan-square',
      address: '2500 N Kedzie Blvd',
      lat: 41.9265,
      lng: -87.7074,
      arrivalNotes: 'Side gate',
    });
  });

  it('shows the default address beside Publish', async () => {
    await renderJobForm({ lastPostedJob: buildEmployerJob() });

    expect(screen.getByText('2500 N Kedzie Blvd')).toBeOnTheScreen();
  });

  it("clears the last job's point when the address changes", async () => {
    const { api } = await renderJobForm({ lastPostedJob: buildEmployerJob() });
    await fillField('Pay per person', '25');

    await fillField('Street address', '7 Other St');

    expect(await publishJob(api)).toMatchObject({ address: '7 Other St', lat: null, lng: null });
  });

  it("clears the last job's point when the place changes", async () => {
    const { api } = await renderJobForm({ lastPostedJob: buildEmployerJob() });
    api.on('GET /places', buildPage([buildPlace({ id: 'cicero', label: 'Cicero, IL' })]));
    await fillField('Pay per person', '25');

    await userEvent.press(screen.getByRole('button', { name: 'Town, neighborhood or ZIP code' }));
    await userEvent.paste(await screen.findByLabelText('Search for a place'), 'cicero');
    await userEvent.press(await screen.findByRole('button', { name: 'Cicero, IL' }));

    expect(await publishJob(api)).toMatchObject({ placeId: 'cicero', lat: null, lng: null });
  });

  it("clears the last job's arrival notes when the address changes", async () => {
    await renderJobForm({ lastPostedJob: buildEmployerJob({ arrivalNotes: 'Gate code 1234' }) });

    await fillField('Street address', '7 Other St');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('');
  });

  it('keeps typed arrival notes when the address changes', async () => {
    await renderJobForm({ lastPostedJob: buildEmployerJob({ arrivalNotes: 'Gate code 1234' }) });
    await fillField(NOTES_LABEL, 'Ask for Ray');

    await fillField('Street address', '7 Other St');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Ask for Ray');
  });

  it("focuses the empty address from the pay field's return key", async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus');
    await renderJobForm();

    fireEvent(screen.getByLabelText('Pay per person'), 'submitEditing');

    await waitFor(() =>
      expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Street address' } }]),
    );
  });
});
