import { useState, type ReactElement } from 'react';

import { ProfileActionBar } from '../../components/profile/ProfileActionBar';
import { ProfileOverview } from '../../components/profile/ProfileOverview';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeleton';
import { ReviewCard } from '../../components/profile/ReviewCard';
import { UnavailableProfile } from '../../components/profile/UnavailableProfile';
import { UserProfileBar } from '../../components/profile/UserProfileBar';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { StackHeader } from '../../components/ui/StackHeader';
import { useTheme } from '../../context/ThemeContext';
import { hasErrorCode } from '../../lib/api/apiError';
import { useReviews, useUserProfile } from '../../lib/hooks/useUsers';
import type { RootScreenProps } from '../../navigation/types';

/** The scroll offset at which the name under the photo has left the screen. */
const NAME_OFFSET = 136;

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>): ReactElement {
  const { colors } = useTheme();
  const profileQuery = useUserProfile(route.params.userId);
  const reviewsQuery = useReviews(route.params.userId);
  const [isScrolledPastName, setIsScrolledPastName] = useState(false);
  const profile = profileQuery.data;

  if (hasErrorCode(profileQuery.error, 'not_found')) return <UnavailableProfile />;

  // The profile decides the screen's state, and the reviews supply its pages.
  const combinedQuery = {
    ...reviewsQuery,
    data: profile,
    error: profileQuery.error ?? reviewsQuery.error,
    refetch: () => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()]),
  };

  return (
    <Screen background={profile ? 'primaryTint' : 'background'}>
      {profile ? (
        <UserProfileBar profile={profile} isNameVisible={isScrolledPastName} />
      ) : (
        <StackHeader />
      )}
      <QueryList
        query={combinedQuery}
        items={reviewsQuery.data ?? []}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} />}
        ListHeaderComponent={profile && <ProfileOverview profile={profile} />}
        skeleton={<ProfileSkeleton />}
        empty={reviewsQuery.isPending && <Spinner />}
        onScroll={({ nativeEvent }) =>
          setIsScrolledPastName(nativeEvent.contentOffset.y > NAME_OFFSET)
        }
        style={{ backgroundColor: colors.background }}
      />
      {profile && <ProfileActionBar profile={profile} jobId={route.params.jobId} />}
    </Screen>
  );
}
