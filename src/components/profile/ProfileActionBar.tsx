import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '../../lib/api/models';
import { InviteToJobButton } from '../invitations/InviteToJobButton';
import { UnblockButton } from '../safety/UnblockButton';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';

interface ProfileActionBarProps {
  profile: UserProfile;
}

export function ProfileActionBar({ profile }: ProfileActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (profile.allowedActions.includes('edit')) {
    return (
      <ActionBar>
        <Button
          icon="create-outline"
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ActionBar>
    );
  }
  if (profile.allowedActions.includes('unblock')) {
    return (
      <ActionBar note={t('safety.block.notice')}>
        <UnblockButton user={profile} />
      </ActionBar>
    );
  }
  if (profile.allowedActions.includes('invite')) {
    return (
      <ActionBar>
        <InviteToJobButton worker={profile} />
      </ActionBar>
    );
  }
  return null;
}
