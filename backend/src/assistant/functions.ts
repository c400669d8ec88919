import { askAssistantContract } from '@quadhop/domain/assistant/contracts';

import { defineMemberCallable } from '../platform/callable';
import { askAssistant as handleAskAssistant } from './ask-assistant';

export const askAssistant = defineMemberCallable(askAssistantContract, handleAskAssistant);
