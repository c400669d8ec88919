import { askAssistantContract, type Answer } from '@quadhop/domain/assistant/contracts';
import type { Query } from '@quadhop/domain/assistant/query';
import { getUserMessage } from '@quadhop/domain/errors/app-error';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import { MINUTE_MS } from '@quadhop/domain/time/durations';

import {
  ASSISTANT_HISTORY_STORE,
  MAX_EXCHANGE_COUNT,
  type Exchange,
} from '../../stores/assistant-store';
import { useAction } from '../use-action';
import { useMemberState } from '../use-member-state';
import { useNow } from '../use-now';
import { useServices } from '../use-services';
import { useAssistantEvents } from './use-assistant-events';

/** After this long, "and tomorrow?" no longer continues the previous request. */
const FOLLOW_UP_TIMEOUT_MS = 30 * MINUTE_MS;

export interface Chat {
  exchanges: Exchange[];
  /** False until the events to search have loaded. */
  isReady: boolean;
  /** True while the last exchange waits for its reply. */
  isPending: boolean;
  /** The last reply, while a new message would still continue its request. */
  continuableAnswer: Answer | null;
  sendMessage(message: string): void;
  retryExchange(exchange: Exchange): void;
  clearHistory(): void;
}

function isContinuable({ createdAt }: Exchange, now: Date): boolean {
  return now.getTime() - createdAt.getTime() <= FOLLOW_UP_TIMEOUT_MS;
}

function getPreviousQuery(exchanges: Exchange[]): Query | null {
  const previous = exchanges.findLast((exchange) => exchange.answer?.query);
  if (!previous || !isContinuable(previous, new Date())) return null;
  return previous.answer?.query ?? null;
}

export function useChat(sharedLocation: Coordinates | null): Chat {
  const { functions, system } = useServices();
  const { isReady, getEventIds } = useAssistantEvents(sharedLocation);
  const [exchanges, setExchanges] = useMemberState(ASSISTANT_HISTORY_STORE);
  const now = useNow();
  const lastExchange = exchanges.at(-1);

  function updateExchange(id: string, update: Partial<Exchange>): void {
    setExchanges((current) =>
      current.map((exchange) => (exchange.id === id ? { ...exchange, ...update } : exchange)),
    );
  }

  const ask = useAction(async (id: string, message: string) => {
    const earlierExchanges = exchanges.filter((exchange) => exchange.id !== id);
    const exchange = { id, message, createdAt: new Date(), answer: null, errorMessage: null };
    setExchanges([...earlierExchanges, exchange].slice(-MAX_EXCHANGE_COUNT));
    try {
      const answer = await functions.call(askAssistantContract, {
        messageId: id,
        message,
        previousQuery: getPreviousQuery(earlierExchanges),
        eventIds: getEventIds(),
        ...(sharedLocation && { location: sharedLocation }),
      });
      updateExchange(id, { answer });
    } catch (error) {
      updateExchange(id, { errorMessage: getUserMessage(error) });
      throw error;
    }
  });

  return {
    exchanges,
    isReady,
    isPending: ask.isPending,
    continuableAnswer:
      lastExchange && isContinuable(lastExchange, now) ? lastExchange.answer : null,
    sendMessage: (message) => void ask.run(system.createId(), message),
    retryExchange: ({ id, message }) => void ask.run(id, message),
    clearHistory: () => setExchanges([]),
  };
}
