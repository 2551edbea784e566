import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickReplyKey } from '../../lib/api/models';
import { useSendMessage, useUnsentEntries } from '../../lib/hooks/useOutbox';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface QuickRepliesProps {
  conversationId: string;
  replyKeys: QuickReplyKey[];
}

/** A reply that is still in the outbox is disabled, so that tapping it again cannot send it twice. */
export function QuickReplies({ conversationId, replyKeys }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(conversationId);
  const unsentKeys = useUnsentEntries(conversationId).map(({ message }) => message.quickReplyKey);

  return (
    <ChipRow>
      {replyKeys.map((key) => {
        const text = t(`messages.quickReplies.${key}`);
        return (
          <Chip
            key={key}
            label={text}
            isDisabled={unsentKeys.includes(key)}
            onPress={() => sendMessage(text, key)}
          />
        );
      })}
    </ChipRow>
  );
}
