import { expect, it } from 'vitest';

import { parseVehicles } from './eta-spot-responses';

it.each([
  ['another service', '{"error": "invalid token"}', 'no get_vehicles array'],
  ['only malformed records', '{"get_vehicles": [{"id": 1}]}', 'no get_vehicles record is valid'],
  ['HTML', '<html></html>', 'JSON'],
])('refuses a response that holds %s', (_description, body, expectedMessage) => {
  expect(() => parseVehicles(Buffer.from(body))).toThrow(expectedMessage);
});
