import { fireEventAsync, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildJobSummary,
  buildPage,
  buildUserSummary,
  buildWorkRecordEntry,
  buildWorkRecordMonth,
} from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Locale, WorkRecordMonth } from '../../lib/api/models';
import { WorkRecordScreen } from './WorkRecordScreen';

const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

async function renderWorkRecord(months: WorkRecordMonth[], locale?: Locale): Promise<void> {
  const api = createFakeApi();
  api.on('GET /me/work-record', buildPage(months));
  await renderScreen(WorkRecordScreen, { api, locale });
}

async function shareRecord(buttonName: string): Promise<string[] | undefined> {
  await fireEventAsync.press(await screen.findByRole('button', { name: buttonName }));
  return shareSpy.mock.lastCall?.[0].message?.split('\n');
}

it.each(['Fri, Jan 15 · 4 hours', 'agreed at $25/hr'])(
  'shows a job with "%s"',
  async (expectedText) => {
    await renderWorkRecord([buildWorkRecordMonth()]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows one total for each currency', async () => {
  const canadianEntry = buildWorkRecordEntry({
    applicationId: 'application-2',
    job: buildJobSummary({ currency: 'CAD' }),
  });
  const totalPay = [
    { currency: 'USD', agreedPayCents: 10_000 },
    { currency: 'CAD', agreedPayCents: 9_050 },
  ];

  await renderWorkRecord([
    buildWorkRecordMonth({ entries: [buildWorkRecordEntry(), canadianEntry], totalPay }),
  ]);

  expect(await screen.findByText('$100 + CA$90.50')).toBeOnTheScreen();
});

it('labels a hire that was ended early', async () => {
  const entries = [buildWorkRecordEntry({ wasEndedEarly: true })];

  await renderWorkRecord([buildWorkRecordMonth({ entries })]);

  expect(
    await screen.findByText('Ended by the employer after work began. Not in the totals.'),
  ).toBeOnTheScreen();
});

it('names a deleted employer "Former user"', async () => {
  const entries = [buildWorkRecordEntry({ employer: buildUserSummary({ isDeleted: true }) })];

  await renderWorkRecord([buildWorkRecordMonth({ entries })]);

  expect(await screen.findByText('Former user · Logan Square, IL')).toBeOnTheScreen();
});

it('shares one job as text', async () => {
  await renderWorkRecord([buildWorkRecordMonth()]);

  expect(await shareRecord('Share Help move a 2-bedroom')).toEqual([
    'Sunup work record: Marco R.',
    '',
    'Help move a 2-bedroom',
    'Jan\u00a015, 2027 · 8:00\u00a0AM · 4 hours',
    'Logan Square, IL',
    'Employer: Dana K.',
    'Agreed pay: $100 ($25/hr)',
    '',
    "Hours and pay are as agreed. Sunup doesn't see or handle payments.",
  ]);
});

it.each([
  ['en', 'Share January 2027', 'Total: 1 job, 4 hours, $100 agreed'],
  ['es', 'Compartir Enero de 2027', 'Total acordado: 1 trabajo, 4 horas, $100'],
] as const)("shares a month's totals in %s", async (locale, buttonName, expectedLine) => {
  await renderWorkRecord([buildWorkRecordMonth()], locale);

  expect(await shareRecord(buttonName)).toContain(expectedLine);
});

it('labels a hire that was ended early in the shared text', async () => {
  const entries = [buildWorkRecordEntry({ wasEndedEarly: true })];
  await renderWorkRecord([buildWorkRecordMonth({ entries })]);

  expect(await shareRecord('Share January 2027')).toContain(
    'Ended by the employer after work began. Not in the totals.',
  );
});

it('shows an error when the share sheet cannot open', async () => {
  shareSpy.mockRejectedValueOnce(new Error('No activity found'));
  await renderWorkRecord([buildWorkRecordMonth()]);

  await shareRecord('Share January 2027');

  expect(await screen.findByText("Couldn't open sharing. Try again.")).toBeOnTheScreen();
});

it('shows the empty state', async () => {
  await renderWorkRecord([]);

  expect(await screen.findByText('Your record starts with your first job')).toBeOnTheScreen();
});
