import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileActionBar } from '../../components/profile/ProfileActionBar';
import { NAME_END_OFFSET } from '../../components/profile/ProfileHeader';
import { ProfileOverview } from '../../components/profile/ProfileOverview';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeleton';
import { ReviewCard } from '../../components/profile/ReviewCard';
import { UserProfileBar } from '../../components/profile/UserProfileBar';
import { QueryList } from '../../components/query/QueryList';
import { QueryFallback } from '../../components/query/QueryView';
import { NotFoundScreen } from '../../components/ui/NotFoundScreen';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Spinner } from '../../components/ui/Spinner';
import { StackHeader } from '../../components/ui/StackHeader';
import { useTheme } from '../../context/ThemeContext';
import { hasErrorCode } from '../../lib/api/apiError';
import { useProfileWithReviews } from '../../lib/hooks/useProfileWithReviews';
import type { RootScreenProps } from '../../navigation/types';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>): ReactElement {
  const { userId, jobId } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useProfileWithReviews(userId);
  const [isScrolledPastName, setIsScrolledPastName] = useState(false);
  const { data: profile, reviews } = query;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <NotFoundScreen
        icon="person-outline"
        title={t('profile.unavailable.title')}
        message={t('profile.unavailable.message')}
      />
    );
  }
  if (!profile) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      </ScrollScreen>
    );
  }

  return (
    <Screen background="primaryTint">
      <UserProfileBar profile={profile} isNameVisible={isScrolledPastName} />
      <QueryList
        query={query}
        items={reviews ?? []}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} />}
        ListHeaderComponent={<ProfileOverview profile={profile} />}
        empty={!reviews && query.isFetching && <Spinner />}
        onScroll={({ nativeEvent }) =>
          setIsScrolledPastName(nativeEvent.contentOffset.y > NAME_END_OFFSET)
        }
        style={{ backgroundColor: colors.background }}
      />
      <ProfileActionBar profile={profile} jobId={jobId} />
    </Screen>
  );
}
