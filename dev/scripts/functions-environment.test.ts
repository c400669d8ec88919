import * as functions from '@quadhop/backend/src/index';
import { declaredParams } from 'firebase-functions/params';
import { expect, it } from 'vitest';

import { createFeedGroups, TEST_STACK_OPTIONS } from './backend-stack';
import { getFunctionsEnvironment } from './functions-environment';

function getEnvironment(overrides) {
  const options = { ...TEST_STACK_OPTIONS, ...overrides };
  return getFunctionsEnvironment(createFeedGroups(options), options);
}

function getDeclaredNames() {
  const secrets = Object.values(functions)
    .map((cloudFunction) => cloudFunction.__endpoint.secretEnvironmentVariables)
    .filter(Array.isArray)
    .flat();
  return [...secrets.map(({ key }) => key), ...declaredParams.map(({ name }) => name)];
}

// For a missing value, the emulator would ask Secret Manager or wait at a prompt.
it.each([false, true])('has every declared secret and parameter when isLive is %s', (isLive) => {
  const environment = getEnvironment({ isLive });
  expect(getDeclaredNames()).toContain('SMTP_URL');
  expect(getDeclaredNames().filter((name) => !environment[name])).toEqual([]);
});

it('points every URL at loopback', () => {
  const values = Object.values(getEnvironment({})).join(' ');
  expect(new Set(values.match(/(?<=(https?|smtp):\/\/)[^:/]+/g))).toEqual(new Set(['127.0.0.1']));
});

it('puts the public host in the links that a phone opens', () => {
  expect(getEnvironment({ publicHost: '192.0.2.7' })).toMatchObject({
    SHARE_BASE_URL: expect.stringContaining('192.0.2.7'),
    MEDIA_BASE_URL: expect.stringContaining('192.0.2.7'),
  });
});
