import { useRef } from 'react';

import { useServices } from '../../context/services';
import type { ChatMessage } from '../data/chat/chat-repository';
import { runOnlineRequest } from '../data/services/online';
import type { Attachment } from './useAttachment';
import type { ChatHistory } from './useChatHistory';

export interface Assistant {
  /** False while the history loads, and while a question awaits its answer. */
  readonly canAsk: boolean;
  readonly askQuestion: (text: string) => void;
  /** Moves the question to the end, and sends it with the attachment that is shown now. */
  readonly retryQuestion: (question: ChatMessage) => void;
  /** Marks the pending question, if any, as failed. */
  readonly cancelQuestion: () => void;
}

export function useAssistant(
  { messages, appendMessage }: ChatHistory,
  attachment: Attachment | null,
  onAnswer: (answer: string) => void,
): Assistant {
  const { assistant, connectivity, generateId } = useServices();
  const pendingRef = useRef<{ question: ChatMessage; controller: AbortController } | null>(null);

  async function sendQuestion(id: string, text: string): Promise<void> {
    if (pendingRef.current) return;
    const attached = attachment?.isOn ? attachment : null;
    const projectId = attached?.projectId ?? null;
    const question: ChatMessage = { id, role: 'user', text, projectId, createdAt: Date.now(), status: 'sending' };
    const request = attached ? { question: text, context: attached.context } : { question: text };
    const controller = new AbortController();
    pendingRef.current = { question, controller };
    appendMessage(question);

    const outcome = await runOnlineRequest(
      connectivity,
      (signal) => assistant.askQuestion(request, signal),
      controller.signal,
    ).then(
      (answer) => ({ answer }),
      (error: unknown) => ({ error }),
    );
    if (controller.signal.aborted) return;
    pendingRef.current = null;
    if ('error' in outcome) return appendMessage({ ...question, status: 'failed', error: outcome.error });
    const { answer } = outcome;
    appendMessage({ ...question, status: 'done' });
    appendMessage({
      id: generateId(),
      role: 'assistant',
      text: answer,
      projectId,
      createdAt: Date.now(),
      status: 'done',
    });
    onAnswer(answer);
  }

  return {
    canAsk: messages?.every(({ status }) => status !== 'sending') ?? false,
    askQuestion: (text) => void sendQuestion(generateId(), text),
    retryQuestion: ({ id, text }) => void sendQuestion(id, text),
    cancelQuestion() {
      if (!pendingRef.current) return;
      const { question, controller } = pendingRef.current;
      pendingRef.current = null;
      controller.abort();
      appendMessage({ ...question, status: 'failed' });
    },
  };
}
