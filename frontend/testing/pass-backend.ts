import { randomBytes } from 'node:crypto';

import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import {
  cancelRsvpContract,
  createPassContract,
  getPassEventsContract,
} from '@quadhop/domain/passes/contracts';
import { getPassId, type Pass } from '@quadhop/domain/passes/pass';
import { PASS_TOKEN_BYTE_COUNT } from '@quadhop/domain/passes/pass-code';
import { buildPass } from '@quadhop/domain/testing/pass-builders';

import { createTestServices, type TestServiceOptions, type TestServices } from './test-services';

/** Returns services for the default member whose guest functions act on the fake database. */
export function createGuestServices(
  events: CampusEvent[],
  passes: Pass[] = [],
  options: Pick<TestServiceOptions, 'user'> = {},
): TestServices {
  const services = createTestServices({ ...options, documents: { events, passes } });
  const { database, functions, system } = services;

  functions.setHandler(createPassContract, async ({ eventId }) => {
    const token = randomBytes(PASS_TOKEN_BYTE_COUNT).toString('base64url');
    const tokenHash = await system.getSha256(token);
    database.setDocuments('passes', [buildPass({ eventId, tokenHash })]);
    return { token };
  });
  functions.setHandler(cancelRsvpContract, ({ eventId }) => {
    database.deleteDocument('passes', getPassId(eventId, 'member'));
    return {};
  });
  functions.setHandler(getPassEventsContract, async ({ eventIds }) => ({
    events: await database.getDocuments({
      collection: 'events',
      schema: eventSchema,
      where: [
        ['id', 'in', eventIds],
        ['status', 'in', ['published', 'cancelled']],
      ],
    }),
  }));
  return services;
}
