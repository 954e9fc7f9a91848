import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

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
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => database.read(listChatMessages),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  /** Queues its write synchronously, so that a later `clearMessages` cannot overtake it. */
  async function saveMessages(): Promise<void> {
    const batch = unsavedRef.current;
    try {
      await database.write((sql) => writeChatMessages(sql, batch));
      unsavedRef.current = unsavedRef.current.filter((message) => !batch.includes(message));
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }

  return {
    messages: data,
    loadError: error,
    retryLoad: () => void refetch(),
    hasSaveFailed,
    retrySave: () => void saveMessages(),
    appendMessage(message) {
      queryClient.setQueryData<ChatMessage[]>(QUERY_KEY, (messages = []) => [
        ...messages.filter(({ id }) => id !== message.id),
        message,
      ]);
      unsavedRef.current = [...unsavedRef.current, message];
      void saveMessages();
    },
    async clearMessages() {
      await database.write(deleteChatMessages);
      unsavedRef.current = [];
      setHasSaveFailed(false);
      queryClient.setQueryData(QUERY_KEY, []);
    },
  };
}
