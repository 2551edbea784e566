import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileActionBar } from '../../components/profile/ProfileActionBar';
import { ProfileOverview } from '../../components/profile/ProfileOverview';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeleton';
import { ReviewCard } from '../../components/profile/ReviewCard';
import { QueryList } from '../../components/query/QueryList';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useTheme } from '../../context/ThemeContext';
import { hasErrorCode } from '../../lib/api/apiError';
import { useReviews, useUserProfile } from '../../lib/hooks/useUsers';
import type { RootScreenProps } from '../../navigation/types';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const profileQuery = useUserProfile(route.params.userId);
  const reviewsQuery = useReviews(route.params.userId);
  const profile = profileQuery.data;

  if (hasErrorCode(profileQuery.error, 'not_found')) {
    return (
      <Screen>
        <StackHeader />
        <EmptyState icon="person-outline" title={t('errors.codes.user_unavailable')} />
      </Screen>
    );
  }

  // The profile decides the screen's state, and the reviews supply its pages.
  const combinedQuery = {
    ...reviewsQuery,
    data: profile,
    error: profileQuery.error ?? reviewsQuery.error,
    refetch: () => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()]),
  };

  return (
    <Screen background={profile ? 'primaryTint' : 'background'}>
      <StackHeader
        buttonVariant="surface"
        right={
          profile?.allowedActions.includes('report') && (
            <SafetyMenu
              user={profile}
              canBlock={profile.allowedActions.includes('block')}
              buttonVariant="surface"
            />
          )
        }
      />
      <QueryList
        query={combinedQuery}
        items={reviewsQuery.data ?? []}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} />}
        ListHeaderComponent={profile && <ProfileOverview profile={profile} />}
        skeleton={<ProfileSkeleton />}
        empty={null}
        style={{ backgroundColor: colors.background }}
      />
      {profile && <ProfileActionBar profile={profile} />}
    </Screen>
  );
}
