import type { Answer } from '@quadhop/domain/assistant/contracts';

import type { AssistantRequest } from './assistant-request';
import { isNearMember, parseRequest } from './parsing/parse-request';
import {
  composeLocationQuestion,
  composeMatchReply,
  composeNoMatchReply,
  composeOffTopicReply,
} from './reply/compose-reply';
import { searchEvents } from './search/search-events';

/** Answers one message by parsing, filtering and ranking. It does no I/O and keeps no state. */
export function answerRequest(request: AssistantRequest): Answer {
  const parsedRequest = parseRequest(request);
  if (!parsedRequest) return composeOffTopicReply();

  const { query, isPlaceUnknown } = parsedRequest;
  if (isPlaceUnknown || (isNearMember(query) && !request.location)) {
    return composeLocationQuestion(query, isPlaceUnknown, request);
  }
  const matches = searchEvents(query, request);
  if (matches.length <= query.offset) return composeNoMatchReply(query, request);
  return composeMatchReply(query, matches, request.now);
}
