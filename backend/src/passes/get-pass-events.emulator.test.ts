import { getPassEventsContract } from '@quadhop/domain/passes/contracts';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { describe, expect, it } from 'vitest';

import { createPassFixture } from '../testing/pass-fixtures';
import { getPassEvents } from './get-pass-events';

describe('getPassEvents', () => {
  it.each(['published', 'cancelled'] as const)('returns a %s event', async (status) => {
    const expectedEvent = buildEvent({ status });
    const { eventId, guest } = await createPassFixture(expectedEvent);

    const response = await getPassEvents({ eventIds: [eventId] }, guest);

    expect(getPassEventsContract.responseSchema.parse(response).events).toEqual([expectedEvent]);
  });

  it('leaves out hidden and deleted events', async () => {
    const { eventId, guest } = await createPassFixture(buildEvent({ status: 'hidden' }));

    expect(await getPassEvents({ eventIds: [eventId, 'deleted'] }, guest)).toEqual({ events: [] });
  });
});
