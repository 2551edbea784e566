import { screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildReview, buildUserProfile } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import type { Review, UserProfile } from '../../lib/api/models';
import { UserProfileScreen } from './UserProfileScreen';

const params = { userId: 'user-2' };

async function renderProfile(fields: Partial<UserProfile>, reviews: Review[] = []) {
  const api = createFakeApi();
  api.on('GET /users/{id}', buildUserProfile({ id: 'user-2', displayName: 'Ana C.', ...fields }));
  api.on('GET /users/{id}/ratings', buildPage(reviews));
  const controls = await renderScreen(UserProfileScreen, { api, params });
  await screen.findByRole('heading', { name: 'Ana C.' });
  return controls;
}

describe('overview', () => {
  it('shows the rating, completed jobs and experience', async () => {
    await renderProfile({ ratingAvg: 4.6, ratingCount: 8, jobsCompleted: 9, yearsExperience: 1 });

    expect(screen.getByLabelText('4.6, 8 ratings')).toBeOnTheScreen();
    expect(screen.getByLabelText('9, Jobs done')).toBeOnTheScreen();
    expect(screen.getByLabelText('1, Year of work')).toBeOnTheScreen();
  });

  it('shows "New" in place of an average when there are no ratings', async () => {
    await renderProfile({ ratingAvg: 0, ratingCount: 0, starCounts: [0, 0, 0, 0, 0] });

    expect(screen.getByLabelText('New, No ratings yet')).toBeOnTheScreen();
  });

  it.each<[Partial<UserProfile>, string]>([
    [{ bio: 'I bring my own straps.' }, 'I bring my own straps.'],
    [{ skills: ['painting'] }, 'Painting'],
    [{ homeLabel: 'Pilsen, IL', languages: ['en', 'es'] }, 'Pilsen, IL · English, Español'],
    [{ paidAsAgreedCount: 16, payAnswerCount: 17 }, 'Paid as agreed 16 of 17'],
  ])('shows %j', async (fields, expectedText) => {
    await renderProfile(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('draws each star count as its share of all ratings', async () => {
    await renderProfile({ starCounts: [1, 0, 0, 0, 3] });

    expect(screen.getByRole('progressbar', { name: '5 stars' })).toHaveAccessibilityValue({
      now: 75,
    });
    expect(screen.getByRole('progressbar', { name: '1 star' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('shows the unavailable state when the profile does not exist', async () => {
    await renderScreen(UserProfileScreen, { params });

    expect(await screen.findByText("This person isn't available")).toBeOnTheScreen();
  });
});

describe('reviews', () => {
  it('names a deleted rater "Former user"', async () => {
    await renderProfile({}, [buildReview({ rater: { displayName: '', isDeleted: true } })]);

    expect(await screen.findByText('Former user')).toBeOnTheScreen();
  });

  it('shows the category and month of a review', async () => {
    await renderProfile({}, [buildReview({ category: 'cleaning', month: '2026-12' })]);

    expect(await screen.findByText('Cleaning · Dec 2026')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Paid as agreed'],
    [false, 'Not paid as agreed'],
  ])('shows wasPaidAsAgreed %p as "%s"', async (wasPaidAsAgreed, expectedText) => {
    await renderProfile({}, [buildReview({ wasPaidAsAgreed })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains ratings whose reviews are not published yet', async () => {
    await renderProfile({ ratingCount: 2, starCounts: [0, 0, 0, 0, 1] });

    expect(await screen.findByText(/Reviews appear once both people have rated/)).toBeOnTheScreen();
  });

  it('shows the profile with Retry when only its reviews fail to load', async () => {
    const api = createFakeApi();
    api.on('GET /users/{id}', buildUserProfile({ displayName: 'Ana C.' }));
    api.fail('GET /users/{id}/ratings', { status: 500, code: 'internal_error' });

    await renderScreen(UserProfileScreen, { api, params });

    await screen.findByRole('heading', { name: 'Ana C.' });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('fetches the next page at the end of the list', async () => {
    const api = createFakeApi();
    api.on('GET /users/{id}', buildUserProfile());
    api.on('GET /users/{id}/ratings', ({ query }) =>
      query.cursor === 'page-2'
        ? buildPage([buildReview({ id: 'rating-2', comment: 'Fast and tidy.' })])
        : buildPage([buildReview()], 'page-2'),
    );

    await renderScreen(UserProfileScreen, { api, params });

    expect(await screen.findByText('Fast and tidy.')).toBeOnTheScreen();
  });

  it("offers no Report for the viewer's own review", async () => {
    await renderProfile({}, [buildReview({ isOwn: true, comment: 'Fast and tidy.' })]);

    await screen.findByText('Fast and tidy.');
    expect(screen.queryByRole('button', { name: /Report the review/ })).not.toBeOnTheScreen();
  });

  it('opens Report for a review', async () => {
    const { getCurrentRoute } = await renderProfile({}, [buildReview({ id: 'rating-7' })]);

    await userEvent.press(await screen.findByRole('button', { name: /Report the review/ }));

    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { targetType: 'rating', targetId: 'rating-7' },
    });
  });
});

describe('actions', () => {
  it.each([
    ['edit', 'Edit profile'],
    ['invite', 'Invite to a job'],
    ['unblock', 'Unblock Ana C.'],
    ['report', 'More options'],
  ] as const)('draws the allowed action %s as "%s"', async (action, expectedLabel) => {
    await renderProfile({ allowedActions: [action] });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('offers Report but not Block for a user who is already blocked', async () => {
    await renderProfile({ allowedActions: ['report', 'unblock'] });

    await userEvent.press(screen.getByRole('button', { name: 'More options' }));

    expect(screen.getByRole('button', { name: 'Report this person' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Block Ana C.' })).not.toBeOnTheScreen();
  });

  it('draws only Back when no action is allowed', async () => {
    await renderProfile({ allowedActions: [] });

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});
