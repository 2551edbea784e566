import type { Review, UserProfile } from '../api/models';
import type { PagedQuery } from './usePagedQuery';
import { useReviews, useUserProfile } from './useUsers';

type SharedField = 'dataUpdatedAt' | 'error' | 'isFetching' | 'hasNextPage' | 'fetchNextPage';

interface ProfileWithReviews extends Pick<PagedQuery<Review>, SharedField> {
  data: UserProfile | undefined;
  reviews: Review[] | undefined;
  refetch: () => Promise<unknown>;
}

/** Presents a profile and its paged reviews as one query. The profile does not wait for the reviews. */
export function useProfileWithReviews(userId: string): ProfileWithReviews {
  const profileQuery = useUserProfile(userId);
  const reviewsQuery = useReviews(userId);

  return {
    data: profileQuery.data,
    dataUpdatedAt: profileQuery.dataUpdatedAt,
    reviews: reviewsQuery.data,
    hasNextPage: reviewsQuery.hasNextPage,
    fetchNextPage: reviewsQuery.fetchNextPage,
    error: profileQuery.error ?? reviewsQuery.error,
    isFetching: profileQuery.isFetching || reviewsQuery.isFetching,
    refetch: () => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()]),
  };
}
