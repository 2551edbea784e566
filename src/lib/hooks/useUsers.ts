import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Review, UserProfile } from '../api/models';
import { flattenPages } from '../utils/pagination';

const userKeys = {
  profile: (userId: string) => ['users', 'profile', userId] as const,
  reviews: (userId: string) => ['users', 'reviews', userId] as const,
};

export function useUserProfile(userId: string): UseQueryResult<UserProfile> {
  const api = useApi();

  return useQuery({
    queryKey: userKeys.profile(userId),
    queryFn: ({ signal }) =>
      unwrapData(api.GET('/users/{id}', { params: { path: { id: userId } }, signal })),
  });
}

export function useReviews(userId: string): UseInfiniteQueryResult<Review[]> {
  const api = useApi();

  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: userKeys.reviews(userId),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(
        api.GET('/users/{id}/ratings', {
          params: { path: { id: userId }, query: { cursor: pageParam } },
          signal,
        }),
      ),
    select: (data) => flattenPages(data),
  });
}
