import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatClient } from '../../context/ChatContext';
import type { ThreadRow } from '../../lib/chat/threadRows';
import { useMessageText } from '../../lib/hooks/useMessageText';
import { useShareText } from '../../lib/hooks/useShareText';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

interface MessageMenuProps {
  row: ThreadRow;
  isVisible: boolean;
  onClose: () => void;
}

export function MessageMenu({ row, ...menuProps }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useChatClient();
  const getMessageText = useMessageText();
  const shareText = useShareText();
  const { messageId, clientId, status } = row;

  const actions: MenuAction[] = [
    {
      label: t('messages.actions.share'),
      icon: 'copy-outline',
      onPress: () => shareText(getMessageText(row)),
    },
  ];
  if (status === 'received' && messageId !== null) {
    actions.push({
      label: t('messages.actions.report'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'message', targetId: messageId }),
    });
  }
  if (status === 'failed') {
    actions.push({
      label: t('messages.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => outbox.removeEntry(clientId),
    });
  }

  return <ActionMenu title={t('messages.actions.title')} actions={actions} {...menuProps} />;
}
