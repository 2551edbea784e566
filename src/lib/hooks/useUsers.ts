import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import type { Review, UserProfile } from '../api/models';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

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

export function useReviews(userId: string): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: userKeys.reviews(userId),
    fetchPage: (api, cursor) =>
      api.GET('/users/{id}/ratings', { params: { path: { id: userId }, query: { cursor } } }),
  });
}
