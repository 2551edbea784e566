import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '../../lib/api/models';
import { ApplicantActionBar } from '../applicants/ApplicantActionBar';
import { InviteToJobButton } from '../invitations/InviteToJobButton';
import { UnblockButton } from '../safety/UnblockButton';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';

interface ProfileActionBarProps {
  profile: UserProfile;
  /** The viewer's job to which this user has applied. */
  jobId?: string;
}

export function ProfileActionBar({ profile, jobId }: ProfileActionBarProps): ReactElement | null {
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
  if (jobId !== undefined) return <ApplicantActionBar jobId={jobId} workerId={profile.id} />;
  if (profile.allowedActions.includes('invite')) {
    return (
      <ActionBar>
        <InviteToJobButton worker={profile} />
      </ActionBar>
    );
  }
  return null;
}
