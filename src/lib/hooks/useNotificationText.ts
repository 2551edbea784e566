import { useTranslation } from 'react-i18next';

import type { PushKind, PushPayload } from '../api/models';
import { useDisplayName } from './useDisplayName';
import { useJobText } from './useJobText';
import { useMessageText } from './useMessageText';

interface NotificationText {
  title: string;
  body: string;
}

/** Returns a function that formats a notification, for the list and for the system's banner. */
export function useNotificationText(): (kind: PushKind, payload: PushPayload) => NotificationText {
  const { t } = useTranslation();
  const jobText = useJobText();
  const getDisplayName = useDisplayName();
  const getMessageText = useMessageText();

  return (kind, { actor, job, message }) => {
    const name = actor ? getDisplayName(actor) : '';
    return {
      title:
        kind === 'message_received'
          ? name
          : t([`notifications.kinds.${kind}`, 'notifications.unknownKind'], { name }),
      body: message
        ? getMessageText({ body: message.preview, quickReplyKey: message.quickReplyKey })
        : `${jobText.getTitle(job)}\n${jobText.formatSummary(job)}`,
    };
  };
}
