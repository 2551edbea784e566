import { useEffect, useState } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useServices } from '../../context/ServicesContext';
import { loadDraft, saveDraft } from '../chat/draftStorage';

/** A conversation's unsent text, kept when the user leaves the screen or closes the app. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const { userId } = useChatClient();
  const { crashReporter } = useServices();
  const [storedText, setStoredText] = useState('');
  const [typedText, setTypedText] = useState<string | null>(null);

  useEffect(() => {
    loadDraft(userId, conversationId).then(setStoredText, crashReporter.recordError);
  }, [userId, conversationId, crashReporter]);

  function setDraft(text: string): void {
    setTypedText(text);
    saveDraft(userId, conversationId, text).catch(crashReporter.recordError);
  }

  return [typedText ?? storedText, setDraft];
}
