import * as z from 'zod';

import { createMemoryStorage } from '../testing/test-services';
import { LiveCache } from './live-cache';
import { MemberStorage } from './member-storage';

function createStorageServices() {
  return { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
}

it('reads an entry stored in format version 1', async () => {
  const services = createStorageServices();
  await services.storage.setItem('quadhop.v1.member.note', '"text"');
  const storage = await MemberStorage.load(services, 'member');
  expect(storage.read('note', z.string())).toBe('text');
});

it("does not read another member's entry", async () => {
  const services = createStorageServices();
  await (await MemberStorage.load(services, 'first')).write('note', 'text');
  expect((await MemberStorage.load(services, 'second')).read('note', z.string())).toBeUndefined();
});

it("refuses an entry over Android's byte limit", async () => {
  const storage = await MemberStorage.load(createStorageServices(), 'member');
  expect(await storage.write('note', 'é'.repeat(1_000_000))).toBe(false);
});

it('erases secrets that an earlier launch wrote', async () => {
  const services = createStorageServices();
  await (await MemberStorage.load(services, 'member')).writeSecret('token', 'secret');
  await (await MemberStorage.load(services, 'member')).erase();
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

it('ignores a write after erase', async () => {
  const services = createStorageServices();
  const storage = await MemberStorage.load(services, 'member');
  await storage.erase();
  await storage.write('note', 'text');
  expect(await services.storage.getAllKeys()).toEqual([]);
});

it('caches the start of a list that is too large to store whole', async () => {
  const storage = await MemberStorage.load(createStorageServices(), 'member');
  const data = ['a', 'b', 'c'].map((character) => character.repeat(400_000));
  new LiveCache(storage).write('list', { data, updatedAt: new Date() });
  expect(new LiveCache(storage).read('list', z.array(z.string())).data).toHaveLength(2);
});
