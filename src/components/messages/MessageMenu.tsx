import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatClient } from '../../context/ChatContext';
import type { ThreadRow } from '../../lib/chat/threadRows';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

interface MessageMenuProps {
  /** A received message or a failed one. */
  row: ThreadRow;
  isVisible: boolean;
  onClose: () => void;
}

export function MessageMenu({ row, ...menuProps }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useChatClient();
  const { messageId, clientId } = row;

  const action: MenuAction =
    messageId === null
      ? {
          label: t('messages.actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => outbox.removeEntry(clientId),
        }
      : {
          label: t('messages.actions.report'),
          icon: 'flag-outline',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'message', targetId: messageId }),
        };

  return <ActionMenu title={t('messages.actions.title')} actions={[action]} {...menuProps} />;
}
