import { useEffect, useState } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useServices } from '../../context/ServicesContext';
import { loadDraft, saveDraft } from '../chat/draftStorage';

/**
 * Unsent text, kept when the user leaves the screen or closes the app. `draftId` is the id of its
 * conversation, or of its job for a message to every hired worker.
 */
export function useDraft(draftId: string): [string, (text: string) => void] {
  const { userId } = useChatClient();
  const { crashReporter } = useServices();
  // Undefined until the stored draft has loaded or the user has typed, whichever is first.
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    loadDraft(userId, draftId)
      .then((storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft))
      .catch(crashReporter.recordError);
  }, [userId, draftId, crashReporter]);

  function updateDraft(text: string): void {
    setDraft(text);
    saveDraft(userId, draftId, text).catch(crashReporter.recordError);
  }

  return [draft ?? '', updateDraft];
}
