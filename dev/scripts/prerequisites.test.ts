import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { LOOPBACK_HOST } from '../addresses';
import { startHttpServer } from '../server/http-server';
import { assertEmulatorToolsInstalled, assertPortsFree, getChromiumPath } from './prerequisites';

afterEach(() => {
  vi.unstubAllEnvs();
});

it('names a busy port', async () => {
  const server = await startHttpServer(() => undefined, 0);
  onTestFinished(server.close);
  const port = Number(new URL(server.url).port);
  await expect(assertPortsFree([port], LOOPBACK_HOST)).rejects.toThrow(`Port ${port} is in use`);
});

it('says how to install a missing Firebase CLI', () => {
  vi.stubEnv('PATH', __dirname);
  expect(assertEmulatorToolsInstalled).toThrow('npm install -g firebase-tools');
});

it('names CHROMIUM_PATH when it is not a program', () => {
  vi.stubEnv('CHROMIUM_PATH', `${__dirname}/missing`);
  expect(getChromiumPath).toThrow('CHROMIUM_PATH');
});
