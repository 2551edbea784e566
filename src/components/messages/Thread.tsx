import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsChatOffline } from '../../lib/hooks/useIsChatOffline';
import { useReadReceipts, useThread, useThreadRows } from '../../lib/hooks/useMessages';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ScrollContent } from '../ui/ScrollContent';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadProps {
  conversationId: string;
  isReadOnly: boolean;
}

/** Does not use QueryView, because unsent messages are shown even when history cannot load. */
export function Thread({ conversationId, isReadOnly }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsChatOffline();
  const getErrorMessage = useErrorMessage();
  const { data: thread, error, refetch } = useThread(conversationId);
  const rows = useThreadRows(conversationId, thread);
  useReadReceipts(conversationId, thread);

  function renderBanner(): ReactElement | null {
    if (isOffline) {
      const message = t(isReadOnly ? 'common.offline' : 'messages.offline');
      return <Banner icon="cloud-offline-outline" message={message} style={styles.banner} />;
    }
    if (!error || rows.length === 0) return null;
    return (
      <Banner
        tone="danger"
        message={t('messages.refreshFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
        style={styles.banner}
      />
    );
  }

  function renderContent(): ReactElement {
    if (rows.length > 0) {
      const hasOlderMessages = (thread?.[0]?.sequenceNumber ?? 1) > 1;
      return (
        <MessageList
          conversationId={conversationId}
          rows={rows}
          hasOlderMessages={hasOlderMessages}
          isReadOnly={isReadOnly}
        />
      );
    }
    if (!thread && !error) return <ThreadSkeleton />;
    return (
      <ScrollContent>
        {error ? (
          <ErrorState
            message={getErrorMessage(error)}
            isOffline={isOffline}
            onRetry={() => void refetch()}
          />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.empty.title')}
            message={isReadOnly ? undefined : t('messages.empty.thread')}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <>
      {renderBanner()}
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
