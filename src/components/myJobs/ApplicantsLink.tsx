import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { Tag } from '../ui/Tag';

/** Opens a job's applicants, or Invite workers while nobody has applied. */
export function ApplicantsLink({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicantCount = 0, newApplicantCount = 0 } = job;
  const isInviteLink = applicantCount === 0 && job.allowedActions.includes('invite');

  return (
    <ScalePressable
      onPress={() =>
        navigation.navigate(isInviteLink ? 'InviteWorkers' : 'Applicants', { jobId: job.id })
      }
      style={styles.link}
    >
      <View style={styles.tags}>
        <Tag
          label={t('myJobs.applicants', { count: applicantCount })}
          tone={applicantCount > 0 ? 'primary' : 'neutral'}
          icon={applicantCount > 0 ? 'people' : undefined}
        />
        {newApplicantCount > 0 && (
          <Tag tone="warning" label={t('myJobs.newApplicants', { count: newApplicantCount })} />
        )}
        {isInviteLink && (
          <AppText variant="label" color="primary">
            {t('myJobs.actions.invite')}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" color="textMuted" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The padding extends the touch area to 48 without moving the tags.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
