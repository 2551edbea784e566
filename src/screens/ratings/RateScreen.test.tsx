import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  buildPage,
  buildPendingRating,
  buildRating,
  buildUserSummary,
} from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { PendingRating } from '../../lib/api/models';
import { RateScreen } from './RateScreen';

const RATING_OF_EMPLOYER = buildPendingRating({
  raterRole: 'worker',
  ratee: buildUserSummary({ id: 'dana', displayName: 'Dana' }),
});
const RATINGS_OF_WORKERS = [
  buildPendingRating({
    raterRole: 'employer',
    ratee: buildUserSummary({ id: 'ana', displayName: 'Ana' }),
  }),
  buildPendingRating({
    raterRole: 'employer',
    ratee: buildUserSummary({ id: 'luis', displayName: 'Luis' }),
  }),
];

async function renderRate(pendingRatings: PendingRating[], rateeId?: string) {
  const api = createFakeApi();
  api.on('GET /me/pending-ratings', buildPage(pendingRatings));
  api.on('POST /jobs/{id}/ratings', buildRating());
  const controls = await renderScreen(RateScreen, { api, params: { jobId: 'job-1', rateeId } });
  await screen.findAllByRole('heading');
  const getSentRatings = () => api.getRequests('POST /jobs/{id}/ratings').map(({ body }) => body);
  return { ...controls, api, getSentRatings };
}

async function sendStars(starCount: number): Promise<void> {
  await userEvent.press(screen.getByRole('radio', { name: `${starCount} stars` }));
  await userEvent.press(screen.getByRole('button', { name: 'Send rating' }));
}

function enterComment(comment: string): Promise<void> {
  return userEvent.paste(screen.getByLabelText('Comment (optional)'), comment);
}

describe('RateScreen', () => {
  it.each([
    ['Yes', true],
    ['No', false],
  ])("sends a worker's stars and comment with the pay answer %s", async (name, wasPaidAsAgreed) => {
    const { getSentRatings } = await renderRate([RATING_OF_EMPLOYER]);
    await userEvent.press(screen.getByRole('radio', { name }));
    await enterComment('Clear instructions.');

    await sendStars(4);

    await waitFor(() =>
      expect(getSentRatings()).toEqual([
        { rateeId: 'dana', stars: 4, comment: 'Clear instructions.', wasPaidAsAgreed },
      ]),
    );
  });

  it('omits wasPaidAsAgreed when the question is unanswered', async () => {
    const { getSentRatings } = await renderRate([RATING_OF_EMPLOYER]);

    await sendStars(5);

    await waitFor(() =>
      expect(getSentRatings()).toEqual([{ rateeId: 'dana', stars: 5, comment: '' }]),
    );
  });

  it('closes without a discard dialog after the last rating', async () => {
    const { getCurrentRoute } = await renderRate([RATING_OF_EMPLOYER]);
    await enterComment('Clear instructions.');

    await sendStars(4);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  });

  it('does not show the pay question to an employer', async () => {
    await renderRate(RATINGS_OF_WORKERS);

    expect(screen.queryByText('Were you paid as agreed?')).not.toBeOnTheScreen();
  });

  it('requires stars', async () => {
    await renderRate([RATING_OF_EMPLOYER]);

    await userEvent.press(screen.getByRole('button', { name: 'Send rating' }));

    expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('scrolls to the stars when none is selected', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await renderRate([RATING_OF_EMPLOYER]);
    fireEvent(screen.getByText('Tap a star'), 'layout', { nativeEvent: { layout: { y: 308 } } });

    await userEvent.press(screen.getByRole('button', { name: 'Send rating' }));

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 300, animated: true }));
  });

  it('rejects a comment of 501 code points', async () => {
    await renderRate([RATING_OF_EMPLOYER]);
    await enterComment('👍'.repeat(501));

    await sendStars(5);

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('shows an empty form for the next worker after a rating', async () => {
    await renderRate(RATINGS_OF_WORKERS);
    await enterComment('On time.');

    await sendStars(5);

    expect(await screen.findByText('How did Luis do?')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('');
  });

  it('sends no rating for a skipped worker', async () => {
    const { getSentRatings } = await renderRate(RATINGS_OF_WORKERS);

    await userEvent.press(screen.getByRole('button', { name: 'Skip' }));
    await sendStars(5);

    await waitFor(() => expect(getSentRatings()).toMatchObject([{ rateeId: 'luis' }]));
  });

  it('hides Skip once a comment is typed', async () => {
    await renderRate(RATINGS_OF_WORKERS);

    await enterComment('On time.');

    expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
  });

  it('opens on the worker in the route params', async () => {
    await renderRate(RATINGS_OF_WORKERS, 'luis');

    expect(screen.getByText('How did Luis do?')).toBeOnTheScreen();
  });

  it('keeps the comment when the request fails', async () => {
    const { api } = await renderRate([RATING_OF_EMPLOYER]);
    api.fail('POST /jobs/{id}/ratings', { status: 500, code: 'internal_error' });
    await enterComment('Clear instructions.');

    await sendStars(4);

    expect(
      await screen.findByText('Something went wrong on our side. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Clear instructions.')).toBeOnTheScreen();
  });

  it('requests confirmation before discarding a comment', async () => {
    await renderRate([RATING_OF_EMPLOYER]);
    await enterComment('Clear instructions.');

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the empty state when no rating is pending', async () => {
    await renderRate([]);

    expect(screen.getByText('Nothing left to rate')).toBeOnTheScreen();
  });
});
