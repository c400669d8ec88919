import type { CampusEvent } from '@quadhop/domain/events/event';
import { HOUR_MS } from '@quadhop/domain/time/durations';

import { createEvent, db } from './backend';
import { test as baseTest } from './test';

interface Fixtures {
  /** Stores an event with believable content, and deletes it when the test ends. */
  createTemporaryEvent(overrides?: Partial<CampusEvent>): Promise<CampusEvent>;
}

/** For screenshots, whose events would otherwise pile up in the lists that other tests capture. */
export const test = baseTest.extend<Fixtures>({
  async createTemporaryEvent({}, use) {
    const eventIds: string[] = [];
    await use(async (overrides) => {
      const startAt = new Date((Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS);
      const event = await createEvent({
        title: 'Jazz on the Lawn',
        hostId: null,
        startAt,
        ...overrides,
      });
      eventIds.push(event.id);
      return event;
    });
    await Promise.all(eventIds.map((eventId) => db.doc(`events/${eventId}`).delete()));
  },
});
