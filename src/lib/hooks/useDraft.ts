import { useEffect, useState } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useServices } from '../../context/ServicesContext';
import { loadDraft, saveDraft } from '../chat/draftStorage';

/** A conversation's unsent text, kept when the user leaves the screen or closes the app. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const { userId } = useChatClient();
  const { crashReporter } = useServices();
  // Undefined until the stored draft has loaded or the user has typed, whichever is first.
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    loadDraft(userId, conversationId)
      .then((storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft))
      .catch(crashReporter.recordError);
  }, [userId, conversationId, crashReporter]);

  function updateDraft(text: string): void {
    setDraft(text);
    saveDraft(userId, conversationId, text).catch(crashReporter.recordError);
  }

  return [draft ?? '', updateDraft];
}
