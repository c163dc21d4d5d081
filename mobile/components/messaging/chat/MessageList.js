import { osloDate } from '@naboplass/domain/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { itemsOf } from '../../../store/api';
import {
  useMarkConversationReadMutation,
  useMessagesInfiniteQuery,
} from '../../../store/messagesApi';
import { spacing } from '../../../theme';
import EmptyState from '../../ui/EmptyState';
import QueryStatus from '../../ui/QueryStatus';
import { useIsWatching } from '../useIsWatching';
import Bubble from './Bubble';

function useMarkRead(id, seq) {
  const isWatching = useIsWatching();
  const [markRead] = useMarkConversationReadMutation();
  useEffect(() => {
    if (isWatching && seq) markRead({ id, seq });
  }, [id, isWatching, markRead, seq]);
}

/** The stored messages, newest at the bottom. With `onReport`, the other party's get a flag. */
export default function MessageList({ conversation: { id, other, role }, onReport }) {
  const { t } = useTranslation();
  const query = useMessagesInfiniteQuery(id);
  const messages = itemsOf(query.currentData);
  useMarkRead(id, messages?.find((message) => message.senderId === other.id)?.seq);

  if (!messages) return <QueryStatus query={query} />;
  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        <EmptyState
          icon="message-text-outline"
          title={t('messaging.chat.noMessages')}
          message={t(`messaging.chat.noMessagesHelp.${role}`)}
        />
      </ScrollView>
    );
  }

  function renderMessage({ item: message, index }) {
    const isMine = message.senderId !== other.id;
    const earlier = messages[index + 1];
    return (
      <Bubble
        message={message}
        isMine={isMine}
        startsDay={!earlier || osloDate(earlier.createdAt) !== osloDate(message.createdAt)}
        onReport={onReport && !isMine ? () => onReport(message) : undefined}
      />
    );
  }

  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      renderItem={renderMessage}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListFooterComponent={query.isFetchingNextPage ? <QueryStatus query={query} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.field },
  empty: { flexGrow: 1 },
});
