import { expect, it } from 'vitest';

import { findDevModules, findDevStrings } from './dev-content';

it.each(['/dev/fakes/map-view.tsx', 'dev/addresses.ts', 'domain/src/testing/builders.ts'])(
  'reports the module %s',
  (modulePath) => {
    expect(findDevModules([modulePath])).toEqual([modulePath]);
  },
);

it('accepts production modules and a dependency’s own dev directory', () => {
  expect(findDevModules(['/frontend/app.tsx', '/node_modules/expo/dev/index.js'])).toEqual([]);
});

it('reports a test login in a bundle', () => {
  expect(findDevStrings(Buffer.from('\0abcmoderator@stanford.edu\0'))).toEqual([
    'moderator@stanford.edu',
  ]);
});
