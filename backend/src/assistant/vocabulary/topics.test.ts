import { expect, it } from 'vitest';

import { TOPICS } from './topics';

it('refers only to topics that exist', () => {
  const labels = [...TOPICS.values()].flatMap(({ includes = [], conflicts = [] }) => [
    ...includes,
    ...conflicts,
  ]);
  expect(labels.filter((label) => !TOPICS.has(label))).toEqual([]);
});
