import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../lib/api/models';
import { useApplicants, type ApplicantDecision } from '../../lib/hooks/useApplicants';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { DecisionDialog } from '../applicants/DecisionDialog';
import { Button } from '../ui/Button';

/** Hires the conversation's worker, or opens Applicants if their application has not loaded. */
export function HireButton({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: applicants } = useApplicants(conversation.jobId);
  const [decision, setDecision] = useState<ApplicantDecision>();

  function handlePress(): void {
    const applicant = applicants?.find(({ conversationId }) => conversationId === conversation.id);
    if (applicant?.allowedActions.includes('hire')) setDecision({ action: 'hire', applicant });
    else navigation.navigate('Applicants', { jobId: conversation.jobId });
  }

  return (
    <>
      <Button
        isCompact
        label={t('applicants.hire.action')}
        isDisabled={isOffline}
        onPress={handlePress}
        style={styles.button}
      />
      {decision && <DecisionDialog decision={decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76 },
});
