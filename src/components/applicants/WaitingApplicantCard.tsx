import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Applicant } from '../../lib/api/models';
import type { ApplicantDecision } from '../../lib/hooks/useApplicants';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { TextLink } from '../ui/TextLink';
import { WorkerHeading } from '../workers/WorkerHeading';

const DECISION_BUTTONS = [
  { action: 'decline', variant: 'outline' },
  { action: 'hire', variant: 'primary' },
] as const;

export interface ApplicantCardProps {
  applicant: Applicant;
  /** Requests confirmation of a decision. */
  onDecide: (decision: ApplicantDecision) => void;
}

export const WaitingApplicantCard = memo(function WaitingApplicantCard({
  applicant,
  isNew,
  onDecide,
}: ApplicantCardProps & { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { worker, allowedActions, conversationId, jobId } = applicant;
  const name = worker.displayName;
  const decisionButtons = DECISION_BUTTONS.filter(({ action }) => allowedActions.includes(action));
  const profileLinkProps = {
    label: t('applicants.viewProfile'),
    onPress: () => navigation.navigate('UserProfile', { userId: worker.id, jobId }),
  };

  return (
    <Card>
      <WorkerHeading
        worker={worker}
        jobId={jobId}
        nameBadge={
          isNew && <View role="img" aria-label={t('applicants.new')} style={styles.newDot} />
        }
        actions={
          isNarrow ? (
            <IconButton
              {...profileLinkProps}
              icon="chevron-forward"
              variant="plain"
              style={styles.chevron}
            />
          ) : (
            <TextLink {...profileLinkProps} />
          )
        }
      />
      {applicant.hasScheduleConflict && (
        <Tag tone="danger" icon="alert-circle" label={t('applicants.scheduleConflict')} />
      )}
      {applicant.note !== null && (
        <View style={styles.note}>
          <AppText>{applicant.note}</AppText>
        </View>
      )}
      <View style={styles.row}>
        {allowedActions.includes('message') && (
          <IconButton
            icon="chatbubble-outline"
            variant="outline"
            shape="square"
            label={t('applicants.message', { name })}
            onPress={() => navigation.navigate('Chat', { conversationId })}
          />
        )}
        {decisionButtons.map(({ action, variant }) => (
          <Button
            key={action}
            label={t(`applicants.${action}.action`)}
            aria-label={t(`applicants.${action}.namedAction`, { name })}
            variant={variant}
            isCompact
            isDisabled={isOffline}
            onPress={() => onDecide({ action, applicant })}
            style={isNarrow ? styles.wrappingButton : styles.equalButton}
          />
        ))}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  // The touch area extends into the card's padding, which leaves more width for the name.
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.lg },
  newDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
  equalButton: { flex: 1 },
  // With large text, Hire wraps onto a full-width row of its own.
  wrappingButton: { flexGrow: 1 },
}));
