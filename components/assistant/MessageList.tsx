import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ChatMessage } from '../../src/data/chat/chat-repository';
import { AppText } from '../common/AppText';
import { CHAT_COLUMN } from './assistant-layout';
import { MODEL_SERVICE_NOTICE } from './ChatIntroduction';
import { AnswerBubble, QuestionBubble } from './MessageBubble';

interface MessageListProps {
  /** Oldest first. */
  readonly messages: readonly ChatMessage[];
  readonly canRetry: boolean;
  readonly onRetry: (question: ChatMessage) => void;
}

/** Inverted, so that the newest message stays above the keyboard as it opens. */
export function MessageList({ messages, canRetry, onRetry }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestId = messages[messages.length - 1].id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [newestId]);
  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...messages].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        item.role === 'assistant' ? (
          <AnswerBubble answer={item.text} />
        ) : (
          <QuestionBubble question={item} canRetry={canRetry} onRetry={() => onRetry(item)} />
        )
      }
      ListFooterComponent={
        <AppText variant="secondary" style={styles.notice}>
          {MODEL_SERVICE_NOTICE}
        </AppText>
      }
      // On Android, clipping the rows breaks text selection.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CHAT_COLUMN, paddingVertical: 12, gap: 10 },
  notice: { maxWidth: 340, marginBottom: 6, alignSelf: 'center', textAlign: 'center' },
});
