import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPage, buildReview } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderScreen } from '../../../test/renderScreen';
import { useReviews } from '../../lib/hooks/useUsers';
import { QueryList } from './QueryList';

const FIRST_PAGE = buildPage([buildReview({ comment: 'First page' })], 'cursor-2');
const SECOND_PAGE = buildPage([buildReview({ comment: 'Second page' })]);

function CommentsScreen() {
  const query = useReviews('worker-1');

  return (
    <QueryList
      query={query}
      items={query.data?.map((review) => review.comment) ?? []}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={null}
    />
  );
}

async function renderList({ secondPageFailureCount }: { secondPageFailureCount: number }) {
  const api = createFakeApi();
  let secondPageRequestCount = 0;
  api.on('GET /users/{id}/ratings', ({ query }) => {
    if (query.cursor !== 'cursor-2') return FIRST_PAGE;

    secondPageRequestCount += 1;
    const shouldFail = secondPageRequestCount <= secondPageFailureCount;
    return shouldFail ? new Response(null, { status: 502 }) : SECOND_PAGE;
  });
  await renderScreen(CommentsScreen, { api });
}

it('loads the next page when the end of the list is in view', async () => {
  await renderList({ secondPageFailureCount: 0 });

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

it('waits for a press on "Show more" before it requests a failed page again', async () => {
  await renderList({ secondPageFailureCount: 1 });
  await screen.findByRole('alert');

  await userEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});
