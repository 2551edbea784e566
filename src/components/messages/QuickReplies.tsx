import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickReplyKey, Role } from '../../lib/api/models';
import { useSendMessage, useUnsentEntries } from '../../lib/hooks/useOutbox';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const QUICK_REPLY_KEYS: Record<Role, QuickReplyKey[]> = {
  worker: ['on_my_way', 'arrived', 'running_late', 'thank_you'],
  employer: [
    'see_you_there',
    'thank_you',
    'where_are_you',
    'are_you_available',
    'message_on_arrival',
  ],
};

interface QuickRepliesProps {
  conversationId: string;
  senderRole: Role;
}

/** A reply that is still in the outbox is disabled, so that tapping it again cannot send it twice. */
export function QuickReplies({ conversationId, senderRole }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(conversationId);
  const unsentKeys = useUnsentEntries(conversationId).map(({ message }) => message.quickReplyKey);

  return (
    <ChipRow>
      {QUICK_REPLY_KEYS[senderRole].map((key) => {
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
