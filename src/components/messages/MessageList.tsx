import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getThreadRowKey, type ThreadRow } from '../../lib/chat/threadRows';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { useLoadOlderMessages } from '../../lib/hooks/useMessages';
import { useMessageText } from '../../lib/hooks/useMessageText';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';

// A new message scrolls into view only within this distance of the latest one.
const AUTOSCROLL_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

interface MessageListProps {
  conversationId: string;
  rows: ThreadRow[];
  hasOlderMessages: boolean;
  isReadOnly: boolean;
}

/**
 * An inverted FlatList, which FlashList 2.0 cannot be: the latest message stays above the composer
 * when the keyboard resizes the list, and older pages are appended without moving the viewport.
 */
export function MessageList({
  conversationId,
  rows,
  hasOlderMessages,
  isReadOnly,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMessageText = useMessageText();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const olderMessages = useLoadOlderMessages(conversationId);
  const [menu, setMenu] = useState<{ row: ThreadRow; isVisible: boolean }>();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const latestFirstRows = useMemo(() => [...rows].reverse(), [rows]);

  const [latestRow] = latestFirstRows;
  useAnnouncement(latestRow?.status === 'received' ? getMessageText(latestRow) : undefined);

  const lastPendingClientId = rows.findLast((row) => row.status === 'pending')?.clientId;
  useEffect(() => {
    if (lastPendingClientId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastPendingClientId]);

  const openMenu = useCallback((row: ThreadRow) => setMenu({ row, isVisible: true }), []);
  const renderRow = useCallback<ListRenderItem<ThreadRow>>(
    ({ item }) => <MessageBubble {...item} isReadOnly={isReadOnly} onOpenMenu={openMenu} />,
    [isReadOnly, openMenu],
  );

  function loadOlderMessages(): void {
    if (hasOlderMessages && !olderMessages.isPending) olderMessages.mutate();
  }

  function renderOlderMessagesStatus(): ReactElement | null {
    if (!hasOlderMessages) return null;
    if (!olderMessages.isError) return <Spinner />;
    const action = { label: t('common.retry'), onPress: loadOlderMessages };
    return <Banner tone="neutral" message={t('messages.olderFailed')} action={action} />;
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        testID="message-list"
        data={latestFirstRows}
        keyExtractor={getThreadRowKey}
        renderItem={renderRow}
        initialNumToRender={20}
        windowSize={7}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        ListFooterComponent={renderOlderMessagesStatus()}
        ListFooterComponentStyle={styles.olderMessagesStatus}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon="arrow-down"
          variant="outline"
          label={t('messages.scrollToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
      {menu && <MessageMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  olderMessagesStatus: { paddingVertical: spacing.md },
  scrollButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    boxShadow: shadows.floating,
  },
}));
