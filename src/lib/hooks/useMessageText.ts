import { useTranslation } from 'react-i18next';

import type { QuickReplyKey } from '../api/models';

interface MessageContent {
  body: string;
  quickReplyKey?: QuickReplyKey | null;
  isRemoved?: boolean;
}

/** Returns a function that gives a message's text, with a quick reply in the reader's language. */
export function useMessageText(): (message: MessageContent) => string {
  const { t } = useTranslation();

  return ({ body, quickReplyKey, isRemoved }) => {
    if (isRemoved) return t('messages.removed');
    // `body` covers a key that was added in a later version of the app.
    return quickReplyKey ? t(`messages.quickReplies.${quickReplyKey}`, body) : body;
  };
}
