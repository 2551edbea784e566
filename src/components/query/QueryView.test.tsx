import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent, type RenderOptions } from '../../../test/renderScreen';
import { ApiError } from '../../lib/api/apiError';
import { QueryView, type QueryState } from './QueryView';

const TIMEOUT_MESSAGE = 'This is taking too long. Check your signal and try again.';

async function renderQuery(state: Partial<QueryState<string>>, options?: RenderOptions) {
  const query = {
    data: undefined,
    dataUpdatedAt: 0,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  await renderComponent(
    <QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>,
    options,
  );
}

it('shows the skeleton until there is data', async () => {
  await renderQuery({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('keeps cached data on screen during a refetch', async () => {
  await renderQuery({ data: 'Cached list', isFetching: true });

  expect(screen.getByText('Cached list')).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: new ApiError('request_timeout'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('shows a refetch error above the cached data', async () => {
  await renderQuery({ data: 'Cached list', error: new ApiError('request_timeout') });

  expect(screen.getByRole('alert')).toHaveTextContent(TIMEOUT_MESSAGE);
  expect(screen.getByText('Cached list')).toBeOnTheScreen();
});

it('shows only the time in the offline banner for data saved today', async () => {
  await renderQuery(
    { data: 'Cached list', dataUpdatedAt: new Date().setHours(7, 12) },
    { isOffline: true },
  );

  expect(screen.getByRole('alert')).toHaveTextContent("You're offline. Saved at 7:12 AM.");
});

it('adds the date to the offline banner when the day ends', async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 5, 23, 59) });
  await renderQuery({ data: 'Cached list', dataUpdatedAt: Date.now() }, { isOffline: true });

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(screen.getByRole('alert')).toHaveTextContent("You're offline. Saved Mar 5 at 11:59 PM.");
});

it('adds the date to the offline banner for older data', async () => {
  await renderQuery(
    { data: 'Cached list', dataUpdatedAt: new Date(2026, 2, 5, 7, 12).getTime() },
    { isOffline: true },
  );

  expect(screen.getByRole('alert')).toHaveTextContent("You're offline. Saved Mar 5 at 7:12 AM.");
});
