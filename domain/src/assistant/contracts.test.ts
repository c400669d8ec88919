import { describe, expect, it } from 'vitest';

import { askAssistantContract, MAX_EVENT_ID_COUNT, MAX_MESSAGE_LENGTH } from './contracts';

const REQUEST = {
  message: 'x'.repeat(MAX_MESSAGE_LENGTH),
  eventIds: Array.from({ length: MAX_EVENT_ID_COUNT }, (_, index) => `event-${index}`),
};

describe('askAssistant request', () => {
  it('accepts a request at both limits', () => {
    expect(askAssistantContract.requestSchema.safeParse(REQUEST).success).toBe(true);
  });

  it.each([
    ['a longer message', { message: `${REQUEST.message}x` }],
    ['a blank message', { message: '  ' }],
    ['one more id', { eventIds: [...REQUEST.eventIds, 'extra'] }],
    ['an id that is a path', { eventIds: ['../users/member'] }],
    ['a malformed previous query', { previousQuery: { subjects: 'all' } }],
  ])('refuses %s', (_name, overrides) => {
    expect(askAssistantContract.requestSchema.safeParse({ ...REQUEST, ...overrides }).success).toBe(
      false,
    );
  });
});
