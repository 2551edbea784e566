import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { useChatClient } from '../../context/ChatContext';
import { useDraft } from '../../lib/hooks/useDraft';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { showSuccessToast } from '../../lib/toast';
import { countCodePoints } from '../../lib/utils/text';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface CrewMessageFormProps {
  jobId: string;
  conversationIds: string[];
  onQueued: () => void;
}

/** Queues one text in the conversation of each hired worker. The draft is stored per job. */
export function CrewMessageForm({
  jobId,
  conversationIds,
  onQueued,
}: CrewMessageFormProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChatClient();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useDraft(jobId);
  const { max } = LIMITS.message;
  const body = draft.trim();
  const isTooLong = countCodePoints(body) > max;

  function sendMessages(): void {
    for (const conversationId of conversationIds) {
      outbox.enqueueMessage({ conversationId, clientId: randomUUID(), body });
    }
    setDraft('');
    showSuccessToast(
      isOffline ? t('applicants.crewMessage.queued') : t('applicants.crewMessage.sending'),
    );
    onQueued();
  }

  return (
    <>
      <TextField
        label={t('applicants.messageAction')}
        isLabelHidden
        placeholder={t('applicants.crewMessage.placeholder')}
        hint={t('applicants.crewMessage.hint')}
        error={isTooLong ? t('common.tooLong', { max }) : undefined}
        value={draft}
        onChangeText={setDraft}
        multiline
        autoFocus
        style={styles.input}
      />
      <Button
        label={t('applicants.crewMessage.send', { workerCount: conversationIds.length })}
        isDisabled={body === '' || isTooLong}
        onPress={sendMessages}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A taller field would push the button behind the keyboard on a short screen.
  input: { maxHeight: 104 },
});
