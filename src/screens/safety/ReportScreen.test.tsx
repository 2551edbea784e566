import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { ReportScreen } from './ReportScreen';

async function renderReport() {
  const api = createFakeApi();
  api.on('POST /reports', { id: 'report-1' });
  const params = { targetType: 'job', targetId: 'job-1' };
  return { api, ...(await renderScreen(ReportScreen, { api, params })) };
}

async function sendScamReport(): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name: 'Scam' }));
  await userEvent.paste(screen.getByLabelText('Details (optional)'), 'Asked for a deposit.');
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

it('sends the target, reason and details', async () => {
  const { api } = await renderReport();

  await sendScamReport();

  await screen.findByText('Thanks for telling us');
  expect(api.getRequests('POST /reports')[0]?.body).toEqual({
    targetType: 'job',
    targetId: 'job-1',
    reason: 'scam',
    details: 'Asked for a deposit.',
  });
});

it('requires a reason', async () => {
  await renderReport();

  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('keeps the details when the request is rate limited', async () => {
  const { api } = await renderReport();
  api.fail('POST /reports', { status: 429, code: 'rate_limited' });

  await sendScamReport();

  expect(await screen.findByText(/You've reached the limit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Asked for a deposit.');
});

it('prompts before discarding unsent details', async () => {
  await renderReport();
  await userEvent.paste(screen.getByLabelText('Details (optional)'), 'Asked for a deposit.');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('goes back without a prompt after the report is sent', async () => {
  const { getCurrentRoute } = await renderReport();
  await sendScamReport();

  await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(getCurrentRoute().name).toBe('Home');
});
