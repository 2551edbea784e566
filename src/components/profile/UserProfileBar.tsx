import type { ReactElement } from 'react';

import type { UserProfile } from '../../lib/api/models';
import { SafetyMenu } from '../safety/SafetyMenu';
import { AppText, MAX_HEADER_FONT_SCALE } from '../ui/AppText';
import { StackHeader } from '../ui/StackHeader';

interface UserProfileBarProps {
  profile: UserProfile;
  isNameVisible: boolean;
}

/** The navigation bar of a public profile. */
export function UserProfileBar({ profile, isNameVisible }: UserProfileBarProps): ReactElement {
  const { allowedActions, displayName } = profile;
  const menu = allowedActions.includes('report') && (
    <SafetyMenu
      user={profile}
      canBlock={allowedActions.includes('block')}
      buttonVariant="surface"
    />
  );

  return (
    <StackHeader buttonVariant="surface" right={menu}>
      {isNameVisible && (
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {displayName}
        </AppText>
      )}
    </StackHeader>
  );
}
