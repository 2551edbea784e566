import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useServices } from '../../context/ServicesContext';
import { loadDraft, saveDraft } from '../chat/draftStorage';

/** A conversation's unsent text, kept when the user leaves the screen or closes the app. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const { userId } = useChatClient();
  const { crashReporter } = useServices();
  const [typedText, setTypedText] = useState<string>();
  const { data: storedText = '' } = useQuery({
    queryKey: ['conversations', 'draft', userId, conversationId],
    queryFn: () => loadDraft(userId, conversationId),
    enabled: typedText === undefined,
    // Typing changes the stored text, so a cached copy would be stale at the next mount.
    gcTime: 0,
  });

  function setDraft(text: string): void {
    setTypedText(text);
    saveDraft(userId, conversationId, text).catch(crashReporter.recordError);
  }

  return [typedText ?? storedText, setDraft];
}
