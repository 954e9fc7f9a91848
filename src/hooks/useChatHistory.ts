import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../../context/services';
import {
  deleteChatMessages,
  listChatMessages,
  writeChatMessages,
  type ChatMessage,
} from '../data/chat/chat-repository';

const QUERY_KEY = ['chat-messages'];

export interface ChatHistory {
  /** Oldest first. Undefined until they have loaded. */
  readonly messages: readonly ChatMessage[] | undefined;
  readonly loadError: unknown;
  readonly retryLoad: () => void;
  readonly hasSaveFailed: boolean;
  readonly retrySave: () => void;
  /** Replaces any message with the same ID. After a failed write it stays in memory, and the next write includes it. */
  readonly appendMessage: (message: ChatMessage) => void;
  /** Rejects if the write fails, and the messages then stay. */
  readonly clearMessages: () => Promise<void>;
}

export function useChatHistory(): ChatHistory {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const unsavedRef = useRef<readonly ChatMessage[]>([]);
  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => database.read(listChatMessages),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const saving = useMutation({
    async mutationFn() {
      const batch = unsavedRef.current;
      await database.write((sql) => writeChatMessages(sql, batch));
      unsavedRef.current = unsavedRef.current.filter((message) => !batch.includes(message));
    },
  });

  return {
    messages: data,
    loadError: error,
    retryLoad: () => void refetch(),
    hasSaveFailed: saving.isError,
    retrySave: () => saving.mutate(),
    appendMessage(message) {
      queryClient.setQueryData<ChatMessage[]>(QUERY_KEY, (messages = []) => [
        ...messages.filter(({ id }) => id !== message.id),
        message,
      ]);
      unsavedRef.current = [...unsavedRef.current, message];
      saving.mutate();
    },
    async clearMessages() {
      await database.write(deleteChatMessages);
      unsavedRef.current = [];
      saving.reset();
      queryClient.setQueryData(QUERY_KEY, []);
    },
  };
}
