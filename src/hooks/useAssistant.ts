import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendAssistantMessage } from '@/services/api/assistant';
import { getErrorMessage } from '@/services/api/errors';
import type { ChatTurn } from '@/types/api';
import type { Exchange } from '@/types/assistant';

const MAX_HISTORY_EXCHANGES = 6;
const conversationKey = ['assistantConversation'] as const;

let lastExchangeId = 0;

function createExchange(message: string): Exchange {
  lastExchangeId += 1;
  return { id: lastExchangeId, message };
}

function toHistory(exchanges: Exchange[]): ChatTurn[] {
  return exchanges.slice(-MAX_HISTORY_EXCHANGES).flatMap(({ message, response }): ChatTurn[] =>
    response
      ? [
          { role: 'user', text: message },
          { role: 'assistant', text: response.reply },
        ]
      : [],
  );
}

interface Conversation {
  /** Oldest first. */
  exchanges: Exchange[];
  isAwaitingReply: boolean;
  sendMessage(message: string): void;
  /** Sends a failed message again, as the newest one. */
  retryExchange(exchange: Exchange): void;
  clearConversation(): void;
}

const isPending = ({ response, errorMessage }: Exchange): boolean => !response && !errorMessage;

/** The conversation is kept in the member's query cache and never persisted, so closing the app or signing out ends it. */
export function useConversation(): Conversation {
  const queryClient = useQueryClient();
  const { data: exchanges = [] } = useQuery<Exchange[]>({ queryKey: conversationKey, queryFn: skipToken });
  const getExchanges = () => queryClient.getQueryData<Exchange[]>(conversationKey) ?? [];
  const setExchanges = (newExchanges: Exchange[]) => void queryClient.setQueryData(conversationKey, newExchanges);

  async function sendAfter(earlierExchanges: Exchange[], message: string): Promise<void> {
    if (earlierExchanges.some(isPending)) return;
    const exchange = createExchange(message);
    setExchanges([...earlierExchanges, exchange]);
    const result = await sendAssistantMessage({ message, history: toHistory(earlierExchanges) }).then(
      (response) => ({ response }),
      (error: unknown) => ({ errorMessage: getErrorMessage(error) }),
    );
    setExchanges(getExchanges().map((other) => (other.id === exchange.id ? { ...exchange, ...result } : other)));
  }

  return {
    exchanges,
    isAwaitingReply: exchanges.some(isPending),
    sendMessage: (message) => void sendAfter(getExchanges(), message),
    retryExchange: ({ id, message }) =>
      void sendAfter(
        getExchanges().filter((other) => other.id !== id),
        message,
      ),
    clearConversation: () => setExchanges([]),
  };
}
